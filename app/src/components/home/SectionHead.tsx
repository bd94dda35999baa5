import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../theme';
import { AppText } from '../common';

interface SectionHeadProps {
  title: string;
  children?: ReactNode;
}

export function SectionHead({ title, children }: SectionHeadProps) {
  return (
    <View style={styles.head}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    minHeight: size.touch,
    marginTop: -space.sm,
  },
});
