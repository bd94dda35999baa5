import type { Placement } from '@sensor-alert/contract';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { offsetIn, type Patch } from '../../plans/patch';
import { size } from '../../theme';
import { TagDisc, TagLabel, type TagActions } from './TagMarker';

interface PinProps extends Placement, TagActions {
  patch: Patch;
  part: 'label' | 'disc';
}

const Pin = memo(function PinAt({
  patch,
  part,
  tagId,
  x,
  y,
  ...actions
}: PinProps) {
  const isPressable = part === 'disc' && actions.onOpen;
  return (
    <View
      style={[
        styles.pin,
        !isPressable && styles.inert,
        offsetIn(patch, { x, y }),
      ]}
    >
      {part === 'label' ? (
        <TagLabel tagId={tagId} />
      ) : (
        <TagDisc tagId={tagId} {...actions} />
      )}
    </View>
  );
});

interface PlacedTagsProps extends TagActions {
  patch: Patch;
  placements: Placement[];
}

/** All labels go under all discs, so that no name hides an open door. */
export function PlacedTags({ placements, ...shared }: PlacedTagsProps) {
  return (['label', 'disc'] as const).map(part =>
    placements.map(placement => (
      <Pin key={placement.tagId} part={part} {...placement} {...shared} />
    )),
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    width: size.touch,
    height: size.touch,
    marginLeft: -size.touch / 2,
    marginTop: -size.touch / 2,
  },
  inert: { pointerEvents: 'none' },
});
