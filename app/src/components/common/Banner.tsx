import { StyleSheet, View } from 'react-native';
import { radius, space, usePalette, type GlyphName } from '../../theme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

interface BannerProps {
  tone: 'danger' | 'warning' | 'action' | 'neutral';
  icon: GlyphName;
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, icon, title, detail, action }: BannerProps) {
  const { text: color, tint } = usePalette()[tone];
  return (
    <View
      role="alert"
      style={[
        styles.banner,
        action && styles.withAction,
        { backgroundColor: tint },
      ]}
    >
      <Glyph name={icon} size={20} color={color} />
      <View style={styles.words}>
        <AppText variant="label" color={color}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="secondary" color={color}>
            {detail}
          </AppText>
        ) : null}
        {action && (
          <Tappable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="label" color={color} style={styles.link}>
              {action.label}
            </AppText>
          </Tappable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.control,
  },
  withAction: { paddingBottom: 0 },
  words: { flex: 1 },
  action: { alignSelf: 'flex-start', justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
