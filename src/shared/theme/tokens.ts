export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const RADIUS = {
  control: 12,
  card: 16,
  section: 24,
  sheet: 28,
  pill: 999,
};

/** Minimum heights, so that long labels and large fonts can wrap. */
export const MIN_HEIGHT = {
  badge: 28,
  control: 48,
  primaryAction: 54,
  header: 56,
};

/** One family per weight: with `fontWeight`, Android falls back to the system font. */
export const FONT_FAMILY = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
};
export type FontWeight = keyof typeof FONT_FAMILY;

export const TEXT_SIZE = {
  caption: {fontSize: 13, lineHeight: 17},
  small: {fontSize: 14, lineHeight: 19},
  body: {fontSize: 16, lineHeight: 21},
  subtitle: {fontSize: 18, lineHeight: 23},
  title: {fontSize: 20, lineHeight: 25},
  heading: {fontSize: 24, lineHeight: 30},
  total: {fontSize: 32, lineHeight: 38},
  display: {fontSize: 48, lineHeight: 56},
  giant: {fontSize: 120, lineHeight: 126},
};
export type TextSize = keyof typeof TEXT_SIZE;
