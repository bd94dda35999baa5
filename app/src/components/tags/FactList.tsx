import { StyleSheet, View } from 'react-native';
import { space, usePalette } from '../../theme';
import { AppText, Panel } from '../common';

interface FactListProps {
  /** Each value under its label. */
  facts: Record<string, string>;
}

export function FactList({ facts }: FactListProps) {
  const borderColor = usePalette().line;
  return (
    <Panel role="list" style={styles.list}>
      {Object.entries(facts).map(([label, value], index) => (
        <View
          key={label}
          accessible
          role="listitem"
          aria-label={`${label}: ${value}`}
          style={[styles.fact, index > 0 && styles.ruled, { borderColor }]}
        >
          <AppText muted>{label}</AppText>
          <AppText selectable style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: space.xs },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.base,
    paddingVertical: space.md,
  },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
  value: { flexShrink: 1 },
});
