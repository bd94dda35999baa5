import { StyleSheet } from 'react-native';
import { lift, radius, size, space, usePalette } from '../../theme';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = size.addButton + 2 * space.base;

interface AddButtonProps {
  label: string;
  onPress: () => void;
}

export function AddButton({ label, onPress }: AddButtonProps) {
  const palette = usePalette();
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.round, { backgroundColor: palette.actionFill }]}
    >
      <Glyph name="add" size={28} color={palette.onFill} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  round: {
    ...lift.floating,
    position: 'absolute',
    right: space.base,
    bottom: space.base,
    width: size.addButton,
    height: size.addButton,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
