import type { TextStyle } from 'react-native';

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  base: 16,
  lg: 24,
  xl: 32,
} as const;

export const radius = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const size = {
  touch: 44,
  control: 52,
  addButton: 56,
  tabBar: 60,
  stripe: 4,
  smallIcon: 16,
  icon: 24,
  largeIcon: 64,
  dialog: 400,
  sheet: 560,
} as const;

export const lift = {
  card: { boxShadow: '0 1px 4px rgba(15, 23, 42, 0.08)' },
  floating: { boxShadow: '0 4px 14px rgba(15, 23, 42, 0.28)' },
} as const;

export const textVariants = {
  figure: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '600' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  cardTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

const LARGEST_TEXT = 36;

/** How far text follows the phone's setting. Any larger, and words break in the middle. */
export const mostGrowthOf = (variant: keyof typeof textVariants) =>
  Math.min(2, LARGEST_TEXT / textVariants[variant].fontSize);
