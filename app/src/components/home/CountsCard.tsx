import { StyleSheet, View } from 'react-native';
import { selectTags, useHouseholdState } from '../../store';
import { space, STATUS_LOOK, usePalette } from '../../theme';
import { groupTags } from '../../utils/tagGroups';
import { AppText, Panel } from '../common';
import { StatusLine } from './StatusLine';

export function CountsCard() {
  const palette = usePalette();
  const tags = useHouseholdState(selectTags);
  const isLoaded = useHouseholdState(state => state.tags.loaded);
  const { open, closed, offline, lowBattery, unknown } = groupTags(tags);
  const counts = [
    ['OPEN', open.length],
    ['CLOSED', closed.length],
    ['OFFLINE', offline.length],
  ] as const;
  const summary = counts
    .map(([status, count]) => `${count} ${status.toLowerCase()}`)
    .join(', ');
  const divider = { borderColor: palette.line };

  return (
    <Panel style={styles.card}>
      <View
        accessible
        role="summary"
        aria-label={isLoaded ? summary : 'Counts not loaded yet'}
        style={styles.counts}
      >
        {counts.map(([status, count], index) => (
          <View
            key={status}
            style={[styles.count, divider, index > 0 && styles.divided]}
          >
            <AppText
              variant="figure"
              muted
              color={count > 0 ? palette.status[status].text : undefined}
            >
              {isLoaded ? count : '–'}
            </AppText>
            <AppText variant="secondary" muted>
              {STATUS_LOOK[status].label}
            </AppText>
          </View>
        ))}
      </View>
      {tags.length > 0 && (
        <View style={[styles.lines, divider]}>
          {closed.length === tags.length && (
            <StatusLine status="CLOSED" label="Everything is closed" />
          )}
          <StatusLine status="OPEN" label="Open now" tags={open} />
          <StatusLine status="OFFLINE" label="Offline" tags={offline} />
          <StatusLine
            status="LOW_BATTERY"
            label="Low battery"
            tags={lowBattery}
          />
          <StatusLine status="UNKNOWN" label="No report yet" tags={unknown} />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md, gap: space.md },
  counts: { flexDirection: 'row' },
  count: { flex: 1, alignItems: 'center' },
  divided: { borderLeftWidth: 1 },
  lines: { gap: space.xs, paddingTop: space.md, borderTopWidth: 1 },
});
