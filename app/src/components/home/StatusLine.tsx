import type { TagStatus } from '@sensor-alert/contract';
import { StyleSheet, View } from 'react-native';
import { space, STATUS_LOOK, usePalette } from '../../theme';
import { listOf } from '../../utils/words';
import { AppText, Glyph } from '../common';

interface StatusLineProps {
  status: TagStatus;
  label: string;
  /** The tags that the label is about. With none, there is no line. */
  tags?: { name: string }[];
}

export function StatusLine({ status, label, tags }: StatusLineProps) {
  const color = usePalette().status[status].text;
  if (tags?.length === 0) {
    return null;
  }
  return (
    <View style={styles.line}>
      <Glyph name={STATUS_LOOK[status].icon} size={20} color={color} />
      <AppText variant="label" color={color} style={styles.words}>
        {tags ? `${label}: ${listOf(tags.map(({ name }) => name))}` : label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
