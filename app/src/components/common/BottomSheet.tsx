import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { AppText } from './AppText';
import { GlyphButton } from './GlyphButton';
import { Overlay } from './Overlay';

interface BottomSheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function BottomSheet({ children, ...overlay }: BottomSheetProps) {
  return (
    <Overlay {...overlay} at="bottom">
      <View style={styles.head}>
        <AppText role="heading" variant="section" style={styles.title}>
          {overlay.title}
        </AppText>
        <GlyphButton icon="close" label="Close" onPress={overlay.onClose} />
      </View>
      {children}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -space.sm,
    marginRight: -space.md,
  },
  title: { flex: 1 },
});
