import { FlatList, StyleSheet } from 'react-native';
import {
  AppText,
  EmptyNotice,
  Glyph,
  Panel,
  ScreenFrame,
  Tappable,
} from '../../components/common';
import { PeriodHeading } from '../../components/off/PeriodHeading';
import { PeriodsUnavailable } from '../../components/off/PeriodsUnavailable';
import type { ScreenProps } from '../../navigation/types';
import { useHouseholdState } from '../../store';
import { MODE_LOOK, space, usePalette } from '../../theme';

export function OffPeriodsScreen({ navigation }: ScreenProps<'OffPeriods'>) {
  const palette = usePalette();
  const periods = useHouseholdState(state => state.off.periods);

  return (
    <ScreenFrame scroll={false}>
      <FlatList
        data={periods}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <Tappable
            onPress={() =>
              navigation.navigate('OffPeriod', { periodId: item.id })
            }
          >
            <Panel
              stripe={item.endedAt ? palette.neutral.mark : palette.action.mark}
              style={styles.row}
            >
              <PeriodHeading period={item} />
              <Glyph name="chevron-right" />
            </Panel>
          </Tappable>
        )}
        ListFooterComponent={
          periods.length > 0 ? (
            <AppText variant="caption" muted style={styles.note}>
              The last 30 days. Older events stay in each tag’s history.
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          <PeriodsUnavailable>
            <EmptyNotice
              icon={MODE_LOOK.OFF.icon}
              title="No Off periods in the last 30 days"
              detail="When you pick Off, what happens meanwhile is kept here."
            />
          </PeriodsUnavailable>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: space.base, gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  note: { marginTop: space.sm, textAlign: 'center' },
});
