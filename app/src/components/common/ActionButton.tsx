import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radius, size, space, usePalette, type GlyphName } from '../../theme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

export type ButtonKind = 'primary' | 'secondary' | 'danger' | 'link';

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: GlyphName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy = false,
  disabled,
  style,
}: ActionButtonProps) {
  const palette = usePalette();
  const [backgroundColor, color] = {
    primary: [palette.actionFill, palette.onFill],
    secondary: [palette.action.tint, palette.action.text],
    danger: [palette.dangerFill, palette.onFill],
    link: [undefined, palette.action.text],
  }[kind];
  const isLink = kind === 'link';

  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.row, !isLink && styles.filled, { backgroundColor }, style]}
    >
      {busy ? (
        <ActivityIndicator color={color} />
      ) : (
        icon && <Glyph name={icon} size={20} color={color} />
      )}
      <AppText
        variant={isLink ? 'label' : 'cardTitle'}
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  filled: {
    minHeight: size.control,
    paddingHorizontal: space.base,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
