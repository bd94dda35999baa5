import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useToday';
import {
  selectIsOffline,
  selectUnsentEditCount,
  useHouseholdState,
} from '../../store';
import { size, space, usePalette } from '../../theme';
import { formatMoment } from '../../utils/time';
import { countOf } from '../../utils/words';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

export function LastUpdatedBar() {
  const { text: color, tint } = usePalette().warning;
  const isOffline = useHouseholdState(selectIsOffline);
  const unsent = useHouseholdState(selectUnsentEditCount);
  const updatedAt = useHouseholdState(state =>
    isOffline ? state.session.updatedAt : null,
  );
  const today = useToday();
  if (!isOffline) {
    return null;
  }
  return (
    <View role="status" style={[styles.bar, { backgroundColor: tint }]}>
      <Glyph name="cloud-off" size={size.smallIcon} color={color} />
      <AppText variant="badge" color={color}>
        {updatedAt
          ? `Last updated ${formatMoment(updatedAt, today)}`
          : 'Not updated yet'}
      </AppText>
      {unsent > 0 && (
        <AppText variant="caption" color={color}>
          {countOf(unsent, 'edit')} waiting
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
    padding: space.sm,
  },
});
