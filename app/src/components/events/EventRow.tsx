import { describeEvent, type TagEvent } from '@sensor-alert/contract';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { size, space, usePalette } from '../../theme';
import { formatClock, formatDay } from '../../utils/time';
import { AppText, Glyph, StatusIcon } from '../common';

const NOT_NOTIFIED = 'Not notified: alerts were off';

interface EventRowProps {
  event: TagEvent;
  /** Left out where the whole list is of one tag. */
  tagName?: string;
}

export const EventRow = memo(function EventRowView({
  event,
  tagName,
}: EventRowProps) {
  const palette = usePalette();
  const what = describeEvent(event);
  const day = formatDay(event.occurredAt, useToday());
  const time = formatClock(event.occurredAt);
  const wasOff = event.alertMode === 'OFF';
  const spoken = [tagName, what, `${day} ${time}`, wasOff && NOT_NOTIFIED];

  return (
    <View
      accessible
      role="listitem"
      aria-label={spoken.filter(Boolean).join(', ')}
      style={styles.row}
    >
      <StatusIcon status={event.status} size={32} />
      <View style={styles.words}>
        <View style={styles.main}>
          <View style={styles.words}>
            {tagName !== undefined && (
              <AppText variant="label">{tagName}</AppText>
            )}
            <AppText
              variant={tagName === undefined ? 'cardTitle' : 'secondary'}
              color={palette.status[event.status].text}
            >
              {what}
            </AppText>
          </View>
          <View style={styles.when}>
            <AppText variant="label">{time}</AppText>
            <AppText variant="caption" muted>
              {day}
            </AppText>
          </View>
        </View>
        {wasOff && (
          <View style={styles.mark}>
            <Glyph name="notifications-off" size={size.smallIcon} />
            <AppText variant="caption" muted style={styles.words}>
              {NOT_NOTIFIED}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  main: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  when: { alignItems: 'flex-end' },
  mark: { flexDirection: 'row', gap: space.xs, marginTop: space.xs },
});
