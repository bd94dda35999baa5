import { StyleSheet, View, type ViewProps } from 'react-native';
import { lift, radius, size, space, usePalette } from '../../theme';

interface PanelProps extends ViewProps {
  /** The colour of a stripe down the left edge. */
  stripe?: string;
}

/** The card that content sits on. */
export function Panel({ stripe, style, children, ...view }: PanelProps) {
  const palette = usePalette();
  return (
    <View
      {...view}
      style={[styles.panel, { backgroundColor: palette.card }, style]}
    >
      {stripe && <View style={[styles.stripe, { backgroundColor: stripe }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...lift.card,
    padding: space.base,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  stripe: {
    position: 'absolute',
    left: 0,
    top: 0,
    bottom: 0,
    width: size.stripe,
  },
});
