import { StyleSheet } from 'react-native';
import type { GlyphName } from '../../theme';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

interface GlyphButtonProps {
  icon: GlyphName;
  label: string;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
}

export function GlyphButton({
  icon,
  label,
  onPress,
  color,
  disabled,
}: GlyphButtonProps) {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.centred}
    >
      <Glyph name={icon} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
});
