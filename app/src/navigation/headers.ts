import { textVariants, type Palette } from '../theme';

export function headerTitle(variant: 'title' | 'section') {
  const { fontSize, fontWeight } = textVariants[variant];
  return { fontFamily: 'System', fontSize, fontWeight };
}

export const plainHeader = (palette: Palette) => ({
  headerShadowVisible: false,
  headerStyle: { backgroundColor: palette.page },
  headerTintColor: palette.text,
  headerTitleStyle: headerTitle('section'),
});

/** Runs on into the hero of a HeroSheet. */
export const heroHeader = (palette: Palette) => ({
  headerStyle: { backgroundColor: palette.hero },
  headerTintColor: palette.onFill,
});
