import { StyleSheet, View } from 'react-native';
import { size, space, usePalette, type GlyphName } from '../../theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

interface EmptyNoticeProps {
  icon: GlyphName;
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyNotice({ icon, title, detail, action }: EmptyNoticeProps) {
  return (
    <View style={styles.notice}>
      <Glyph name={icon} size={size.largeIcon} color={usePalette().fieldLine} />
      <AppText role="heading" variant="section" style={styles.centred}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="secondary" muted style={styles.centred}>
          {detail}
        </AppText>
      ) : null}
      {action && <ActionButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  centred: { textAlign: 'center' },
  action: { marginTop: space.sm, paddingHorizontal: space.xl },
});
