import { StyleSheet, View } from 'react-native';
import { size, space, usePalette, type GlyphName } from '../../theme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

interface MenuRowProps {
  icon: GlyphName;
  label: string;
  onPress: () => void;
  detail?: string;
  destructive?: boolean;
  /** Shows a chevron, for a row that leads to another screen. */
  leadsOn?: boolean;
}

export function MenuRow({
  icon,
  label,
  onPress,
  detail,
  destructive,
  leadsOn,
}: MenuRowProps) {
  const palette = usePalette();
  const warning = destructive ? palette.danger.text : undefined;
  return (
    <Tappable
      aria-label={detail ? `${label}, ${detail}` : label}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Glyph name={icon} color={warning ?? palette.action.text} />
      <View style={styles.words}>
        <AppText color={warning}>{label}</AppText>
        {detail ? (
          <AppText variant="caption" muted>
            {detail}
          </AppText>
        ) : null}
      </View>
      {leadsOn && <Glyph name="chevron-right" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.control,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
