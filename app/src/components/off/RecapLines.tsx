import { StyleSheet, View } from 'react-native';
import { space, usePalette } from '../../theme';
import { describeRecapLine, type RecapLine } from '../../utils/recap';
import { AppText, GlyphDisc } from '../common';

interface RecapLinesProps {
  lines: RecapLine[];
}

export function RecapLines({ lines }: RecapLinesProps) {
  const palette = usePalette();
  return lines.map(line => {
    const tone = line.isStillOpen ? palette.status.OPEN : palette.neutral;
    const icon = line.isStillOpen ? 'meeting-room' : 'sensor-door';
    return (
      <View key={line.tagId} testID="recap-line" style={styles.line}>
        <GlyphDisc icon={icon} size={32} color={tone.text} fill={tone.tint} />
        <View style={styles.words}>
          <AppText variant="label">{line.name}</AppText>
          <AppText variant="secondary" muted>
            {describeRecapLine(line)}
          </AppText>
        </View>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
