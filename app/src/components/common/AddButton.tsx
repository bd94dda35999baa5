import { StyleSheet } from 'react-native';
import { lift, radius, size, space, usePalette } from '../../theme';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

/** For the content of a list, whose last row must scroll clear of the button. */
export const listUnderAddButton = {
  flexGrow: 1,
  gap: space.sm,
  padding: space.base,
  paddingBottom: size.addButton + 2 * space.base,
};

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
