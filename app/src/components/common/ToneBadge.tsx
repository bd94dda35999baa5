import { StyleSheet, View } from 'react-native';
import { radius, size, space, type GlyphName, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

interface ToneBadgeProps {
  tone: Tone;
  icon: GlyphName;
  label: string;
}

export function ToneBadge({ tone, icon, label }: ToneBadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor: tone.tint }]}>
      <Glyph name={icon} size={size.smallIcon} color={tone.text} />
      <AppText variant="badge" color={tone.text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
