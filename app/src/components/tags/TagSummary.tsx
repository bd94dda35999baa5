import type { Tag } from '@sensor-alert/contract';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { size, space, usePalette } from '../../theme';
import { AppText, Panel, StatusIcon } from '../common';
import { changeInWords, statusInWords } from './statusWords';
import { TagPicture } from './TagPicture';

interface TagSummaryProps {
  tag: Tag;
  photoUri: string | null;
}

export function TagSummary({ tag, photoUri }: TagSummaryProps) {
  const tone = usePalette().status[tag.status];
  const today = useToday();
  return (
    <Panel stripe={tone.mark} style={styles.card}>
      <View style={styles.row}>
        <StatusIcon status={tag.status} size={size.largeIcon} />
        <View style={styles.words}>
          <AppText role="heading" variant="title">
            {tag.name}
          </AppText>
          <AppText aria-live="polite" variant="cardTitle" color={tone.text}>
            {statusInWords(tag)}
          </AppText>
          <AppText variant="secondary" muted>
            {changeInWords(tag, today)}
          </AppText>
        </View>
      </View>
      <TagPicture tag={tag} photoUri={photoUri} wide />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.base },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.base },
  words: { flex: 1 },
});
