import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useToday';
import {
  recapDismissed,
  selectTags,
  useHouseholdDispatch,
  useHouseholdState,
} from '../../store';
import { size, space, usePalette } from '../../theme';
import { describeRecaps, recapLines } from '../../utils/recap';
import { groupTags } from '../../utils/tagGroups';
import { countOf } from '../../utils/words';
import { AppText, Glyph, GlyphButton, Panel, Tappable } from '../common';
import { StatusLine } from '../home/StatusLine';
import { RecapLines } from './RecapLines';

const SHOWN_LINES = 6;

/** All the Off periods that ended since this phone last dismissed it. */
export function RecapCard() {
  const palette = usePalette();
  const navigation = useNavigation();
  const dispatch = useHouseholdDispatch();
  const today = useToday();
  const recaps = useHouseholdState(state => state.off.recaps);
  const tags = useHouseholdState(selectTags);
  const areTagsLoaded = useHouseholdState(state => state.tags.loaded);
  const [latest] = recaps;
  if (!latest || !areTagsLoaded) {
    return null;
  }

  const lines = recapLines(recaps, tags);
  const stillOpen = lines.filter(line => line.isStillOpen);
  const { offline, lowBattery } = groupTags(tags);
  const eventCount = recaps.reduce((sum, recap) => sum + recap.eventCount, 0);
  const showEvents = () =>
    recaps.length === 1
      ? navigation.navigate('OffPeriod', { periodId: latest.id })
      : navigation.navigate('OffPeriods');

  return (
    <Panel testID="recap" stripe={palette.offFill} style={styles.card}>
      <Tappable onPress={showEvents} style={styles.body}>
        <View style={styles.head}>
          <AppText variant="section">While alerts were off</AppText>
          <AppText variant="secondary" muted>
            {describeRecaps(recaps, today)}
          </AppText>
        </View>
        {lines.length === 0 && <AppText>Nothing happened.</AppText>}
        <RecapLines lines={lines.slice(0, SHOWN_LINES)} />
        {lines.length > SHOWN_LINES && (
          <AppText variant="secondary" muted>
            And {countOf(lines.length - SHOWN_LINES, 'more tag')}
          </AppText>
        )}
        {stillOpen.length + offline.length + lowBattery.length > 0 && (
          <View style={[styles.remaining, { borderColor: palette.line }]}>
            <StatusLine status="OPEN" label="Still open" tags={stillOpen} />
            <StatusLine status="OFFLINE" label="Offline" tags={offline} />
            <StatusLine
              status="LOW_BATTERY"
              label="Low battery"
              tags={lowBattery}
            />
          </View>
        )}
        {eventCount > 0 && (
          <View style={styles.more}>
            <AppText variant="label" color={palette.action.text}>
              See {countOf(eventCount, 'change')}
            </AppText>
            <Glyph name="chevron-right" size={20} color={palette.action.text} />
          </View>
        )}
      </Tappable>
      <View style={styles.dismiss}>
        <GlyphButton
          icon="close"
          label="Dismiss recap"
          onPress={() => dispatch(recapDismissed())}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  body: {
    padding: space.base,
    paddingLeft: space.base + size.stripe,
    gap: space.md,
  },
  head: { marginRight: space.xl },
  remaining: { gap: space.xs, paddingTop: space.md, borderTopWidth: 1 },
  more: { flexDirection: 'row', alignItems: 'center' },
  dismiss: { position: 'absolute', top: space.xs, right: space.xs },
});
