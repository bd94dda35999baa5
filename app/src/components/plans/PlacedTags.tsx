import type { Placement } from '@sensor-alert/contract';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { offsetIn, type Patch } from '../../plans/patch';
import { size } from '../../theme';
import { TagDisc, TagLabel, type TagActions } from './TagMarker';

interface PinsProps extends TagActions {
  placements: Placement[];
  zoom: number;
}

/** All labels go under all discs, so that no name hides an open door. */
const Pins = memo(function LabelsAndDiscs({
  placements,
  zoom,
  ...actions
}: PinsProps) {
  const at = ({ x, y }: Placement) => [
    styles.pin,
    { left: x * zoom, top: y * zoom },
  ];
  return (
    <>
      {placements.map(each => (
        <View key={each.tagId} style={[at(each), styles.inert]}>
          <TagLabel tagId={each.tagId} />
        </View>
      ))}
      {placements.map(each => (
        <View
          key={each.tagId}
          style={[at(each), !actions.onOpen && styles.inert]}
        >
          <TagDisc tagId={each.tagId} {...actions} />
        </View>
      ))}
    </>
  );
});

interface PlacedTagsProps extends Omit<PinsProps, 'zoom'> {
  patch: Patch;
}

/** Measured from the sheet's corner, so that a new patch at the same zoom moves only this view. */
export function PlacedTags({ patch, ...pins }: PlacedTagsProps) {
  return (
    <View style={[styles.corner, offsetIn(patch, { x: 0, y: 0 })]}>
      <Pins zoom={patch.zoom} {...pins} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute' },
  pin: {
    position: 'absolute',
    width: size.touch,
    height: size.touch,
    marginLeft: -size.touch / 2,
    marginTop: -size.touch / 2,
  },
  inert: { pointerEvents: 'none' },
});
