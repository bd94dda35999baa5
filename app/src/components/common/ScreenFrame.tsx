import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, usePalette } from '../../theme';
import { KeyboardSafe } from './KeyboardSafe';
import { SyncNotices } from './SyncNotices';

interface ScreenFrameProps extends Pick<ScrollViewProps, 'refreshControl'> {
  /** False for a screen that brings its own list or canvas, and its own padding. */
  scroll?: boolean;
  children: ReactNode;
}

/** The page under a header: clear of keyboard and home bar, with the offline bar on top. */
export function ScreenFrame({
  scroll = true,
  refreshControl,
  children,
}: ScreenFrameProps) {
  const { bottom, left, right } = useSafeAreaInsets();
  const isAboveTabBar = useNavigation().getState()?.type === 'tab';
  const clearance = {
    marginBottom: isAboveTabBar ? 0 : bottom,
    marginLeft: left,
    marginRight: right,
  };
  return (
    <KeyboardSafe backgroundColor={usePalette().page}>
      <SyncNotices />
      <View style={[styles.body, clearance]}>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
    </KeyboardSafe>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1, padding: space.base, gap: space.base },
});
