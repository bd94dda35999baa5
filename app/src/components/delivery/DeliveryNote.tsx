import { StyleSheet, View } from 'react-native';
import { describeReach } from '../../services/background/reach';
import { size, space } from '../../theme';
import { AppText, Glyph } from '../common';

export function DeliveryNote() {
  return (
    <View style={styles.note}>
      <Glyph name="info-outline" size={size.smallIcon} />
      <AppText variant="caption" muted style={styles.words}>
        {describeReach()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
