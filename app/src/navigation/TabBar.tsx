import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { AppText, Glyph, Tappable } from '../components/common';
import { radius, size, space, usePalette, type GlyphName } from '../theme';
import type { TabParams } from './types';

export const TAB_LOOK: Record<
  keyof TabParams,
  { title: string; icon: GlyphName }
> = {
  Home: { title: 'Home', icon: 'home' },
  Devices: { title: 'Devices', icon: 'sensors' },
  FloorPlans: { title: 'Floor plans', icon: 'space-dashboard' },
  Profile: { title: 'Profile', icon: 'person' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const palette = usePalette();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: palette.card,
          borderColor: palette.line,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map(({ key, name }, index) => {
        const { title, icon } = TAB_LOOK[name as keyof TabParams];
        const isActive = index === state.index;
        const color = isActive ? palette.action.text : palette.muted;
        return (
          <Tappable
            key={key}
            role="tab"
            aria-label={title}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Glyph name={icon} color={color} />
            <AppText
              variant={isActive ? 'badge' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {title}
            </AppText>
            <View
              style={[styles.underline, isActive && { backgroundColor: color }]}
            />
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: {
    flex: 1,
    minHeight: size.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: space.xs,
  },
  underline: {
    width: space.xl,
    height: 3,
    marginTop: space.xs,
    borderRadius: radius.pill,
  },
});
