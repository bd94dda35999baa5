import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Banner } from '../common';

type PlanNoticeProps = Omit<ComponentProps<typeof Banner>, 'tone' | 'icon'>;

export function PlanNotice(words: PlanNoticeProps) {
  return (
    <View style={styles.notice}>
      <Banner tone="warning" icon="sync-problem" {...words} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.base, paddingTop: space.sm },
});
