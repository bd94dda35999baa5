import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectTag, useHouseholdState } from '../../store';
import { radius, size, space, STATUS_LOOK, usePalette } from '../../theme';
import { AppText, StatusIcon, Tappable } from '../common';

const DISC = 28;
const LABEL_WIDTH = 108;

/** The room that a tag at the edge of a drawing needs for its label. */
export const LABEL_CLEARANCE = LABEL_WIDTH / 2 + space.xs;

interface TagLabelProps {
  tagId: string;
}

export const TagLabel = memo(function Label({ tagId }: TagLabelProps) {
  const palette = usePalette();
  const tag = useHouseholdState(state => selectTag(state, tagId));
  if (!tag) {
    return null;
  }
  const { text, tint } = palette.status[tag.status];
  const line = { color: text, style: styles.line, maxFontSizeMultiplier: 1.3 };
  return (
    <View aria-hidden style={styles.underDisc}>
      <View style={[styles.label, { backgroundColor: tint }]}>
        <AppText variant="badge" numberOfLines={1} {...line}>
          {tag.name}
        </AppText>
        <AppText variant="caption" {...line}>
          {STATUS_LOOK[tag.status].label}
        </AppText>
      </View>
    </View>
  );
});

export interface TagActions {
  onOpen?: (tagId: string) => void;
  /** For screen readers. Fingers are followed by the canvas. */
  onUnplace?: (tagId: string) => void;
}

interface TagDiscProps extends TagLabelProps, TagActions {}

const UNPLACE = [{ name: 'longpress', label: 'Take off the plan' }];

export const TagDisc = memo(function Disc({
  tagId,
  onOpen,
  onUnplace,
}: TagDiscProps) {
  const tag = useHouseholdState(state => selectTag(state, tagId));
  if (!tag) {
    return null;
  }
  const disc = {
    'aria-label': `${tag.name}, ${STATUS_LOOK[tag.status].label}`,
    style: styles.target,
    children: <StatusIcon status={tag.status} size={DISC} />,
  };
  return onOpen ? (
    <Tappable {...disc} onPress={() => onOpen(tagId)} />
  ) : (
    <View
      {...disc}
      accessible
      role="img"
      accessibilityActions={UNPLACE}
      onAccessibilityAction={() => onUnplace?.(tagId)}
    />
  );
});

// Both lie in a box of a thumb's size, with the tag's position in its middle.
const styles = StyleSheet.create({
  target: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  underDisc: {
    position: 'absolute',
    top: (size.touch + DISC) / 2 + 2,
    left: (size.touch - LABEL_WIDTH) / 2,
    width: LABEL_WIDTH,
    alignItems: 'center',
  },
  label: {
    maxWidth: LABEL_WIDTH,
    paddingHorizontal: space.xs + 2,
    paddingVertical: 2,
    borderRadius: radius.control / 2,
  },
  line: { textAlign: 'center' },
});
