import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { openTag } from '../../navigation/openTag';
import { selectTag, useHouseholdState } from '../../store';
import { space, usePalette } from '../../theme';
import { AppText, Panel, StatusIcon, Tappable } from '../common';
import { sensorLook } from './sensorTypes';
import { changeInWords, statusInWords } from './statusWords';
import { TagPicture } from './TagPicture';
import { useTagPhoto } from './useTagPhoto';

interface TagCardProps {
  tagId: string;
}

export const TagCard = memo(function TagCardView({ tagId }: TagCardProps) {
  const palette = usePalette();
  const tag = useHouseholdState(state => selectTag(state, tagId));
  const photoUri = useTagPhoto(tagId);
  const today = useToday();
  if (!tag) {
    return null;
  }
  const tone = palette.status[tag.status];
  const sensor = sensorLook(tag.sensorType).label;
  const status = statusInWords(tag);
  const change = changeInWords(tag, today);

  return (
    <Tappable
      aria-label={[tag.name, status, change, sensor].join(', ')}
      onPress={() => openTag(tag.id)}
    >
      <Panel stripe={tone.mark} style={styles.card}>
        <TagPicture tag={tag} photoUri={photoUri} />
        <View style={styles.words}>
          <AppText variant="cardTitle">{tag.name}</AppText>
          <AppText variant="secondary" muted>
            {sensor}
          </AppText>
          <View style={styles.status}>
            <AppText variant="label" color={tone.text} style={styles.phrase}>
              {status}
            </AppText>
            <AppText variant="secondary" muted style={styles.phrase}>
              {change}
            </AppText>
          </View>
        </View>
        <StatusIcon status={tag.status} />
      </Panel>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
  status: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  phrase: { flexShrink: 1 },
});
