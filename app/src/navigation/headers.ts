import { textVariants, type Palette } from '../theme';

const { fontSize, fontWeight } = textVariants.section;

export const plainHeader = (palette: Palette) => ({
  headerShadowVisible: false,
  headerStyle: { backgroundColor: palette.page },
  headerTintColor: palette.text,
  headerTitleStyle: { fontSize, fontWeight },
});

/** Runs on into the hero of a HeroSheet. */
export const heroHeader = (palette: Palette) => ({
  headerStyle: { backgroundColor: palette.hero },
  headerTintColor: palette.onFill,
});
