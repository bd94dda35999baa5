import { StyleSheet, View } from 'react-native';
import { radius, space, usePalette } from '../../theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface FilterPillsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  /** Lays the pills out as a grid, not in one row. */
  columns?: number;
  selected: Value | undefined;
  onSelect: (value: Value) => void;
}

export function FilterPills<Value>({
  label,
  options,
  columns,
  selected,
  onSelect,
}: FilterPillsProps<Value>) {
  const palette = usePalette();
  const flexBasis = columns ? (`${90 / columns}%` as const) : 'auto';
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === selected;
        const fill = isSelected ? palette.actionFill : palette.neutral.tint;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[styles.pill, { backgroundColor: fill, flexBasis }]}
          >
            <AppText
              variant="label"
              style={styles.label}
              color={isSelected ? palette.onFill : palette.neutral.text}
            >
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  label: { textAlign: 'center' },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.sheet,
  },
});
