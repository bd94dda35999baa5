import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { toFailure } from '../../api';
import { lift, radius, size, space, usePalette } from '../../theme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

type ToastKind = 'success' | 'error' | 'info';

export function showToast(kind: ToastKind, title: string, detail?: string) {
  Toast.show({ type: kind, text1: title, text2: detail });
  AccessibilityInfo.announceForAccessibility([title, detail].join(' '));
}

/** Says what did not happen, and the reason that came with the error. */
export function showFailure(title: string, error: unknown) {
  showToast('error', title, toFailure(error).message);
}

const ICONS = {
  success: 'check-circle',
  error: 'error',
  info: 'info',
} as const;

interface ToastCardProps {
  kind: ToastKind;
  title?: string;
  detail?: string;
}

function ToastCard({ kind, title, detail }: ToastCardProps) {
  const { dangerFill, offFill, onFill } = usePalette();
  const backgroundColor = kind === 'error' ? dangerFill : offFill;
  return (
    <View role="alert" style={[styles.toast, { backgroundColor }]}>
      <Glyph name={ICONS[kind]} color={onFill} />
      <View style={styles.words}>
        <AppText variant="label" color={onFill}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="secondary" color={onFill}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would find it.
const render: ToastConfig[string] = ({ type, text1, text2, isVisible }) =>
  isVisible && (
    <ToastCard kind={type as ToastKind} title={text1} detail={text2} />
  );

const config: ToastConfig = { success: render, error: render, info: render };

export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={bottom + size.tabBar + space.md}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    ...lift.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    width: '92%',
    padding: space.md,
    borderRadius: radius.control,
  },
  words: { flex: 1 },
});
