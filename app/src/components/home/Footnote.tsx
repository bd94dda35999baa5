import { StyleSheet, View } from 'react-native';
import { size, space } from '../../theme';
import { AppText, Glyph } from '../common';

interface FootnoteProps {
  text: string;
}

export function Footnote({ text }: FootnoteProps) {
  return (
    <View style={styles.note}>
      <Glyph name="info-outline" size={size.smallIcon} />
      <AppText variant="caption" muted style={styles.words}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
