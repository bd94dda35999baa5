import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space, usePalette } from '../../theme';

interface OverlayProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  at: 'middle' | 'bottom';
  children: ReactNode;
}

/** A surface over a dimmed screen. Back, Escape and a tap outside all close it. */
export function Overlay({
  visible,
  title,
  onClose,
  at,
  children,
}: OverlayProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isSheet = at === 'bottom';
  if (!visible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          isSheet && styles.toBottom,
          { backgroundColor: palette.scrim, paddingTop: insets.top + space.lg },
        ]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            isSheet ? styles.sheet : styles.dialog,
            isSheet && { paddingBottom: insets.bottom },
            { backgroundColor: palette.card },
          ]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  toBottom: { justifyContent: 'flex-end' },
  dialog: {
    flexShrink: 1,
    width: '88%',
    maxWidth: size.dialog,
    marginBottom: space.xl,
    borderRadius: radius.sheet,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  content: { padding: space.lg, gap: space.md },
});
