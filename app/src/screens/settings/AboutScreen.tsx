import { StyleSheet, View } from 'react-native';
import {
  AppText,
  GlyphDisc,
  Panel,
  ScreenFrame,
} from '../../components/common';
import { PRODUCT_TEXT } from '../../components/profile/productText';
import { appVersion } from '../../services/deviceInfo';
import { size, space, usePalette } from '../../theme';

const SECTIONS = { Product: PRODUCT_TEXT.product, Maker: PRODUCT_TEXT.maker };

export function AboutScreen() {
  const palette = usePalette();
  return (
    <ScreenFrame>
      <View style={styles.head}>
        <GlyphDisc
          icon="sensor-door"
          size={size.largeIcon}
          color={palette.onFill}
          fill={palette.actionFill}
        />
        <AppText role="heading" variant="title">
          {PRODUCT_TEXT.name}
        </AppText>
        <AppText selectable muted>
          Version {appVersion()}
        </AppText>
      </View>
      {Object.entries(SECTIONS).map(([title, text]) => (
        <Panel key={title} style={styles.section}>
          <AppText role="heading" variant="cardTitle">
            {title}
          </AppText>
          <AppText selectable>{text}</AppText>
        </Panel>
      ))}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
  section: { gap: space.xs },
});
