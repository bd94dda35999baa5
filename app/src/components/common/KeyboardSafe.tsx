import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

interface KeyboardSafeProps {
  backgroundColor: string;
  children: ReactNode;
}

/** Fills the screen down to the keyboard. Android draws edge to edge, so it needs this as iOS does. */
export function KeyboardSafe({ backgroundColor, children }: KeyboardSafeProps) {
  const frame = useRef<ComponentRef<typeof View>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  return (
    <View
      ref={frame}
      style={[styles.fill, { backgroundColor }]}
      onLayout={() =>
        frame.current?.measureInWindow((_x, y) => setHeaderHeight(y))
      }
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={styles.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
