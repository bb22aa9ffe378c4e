export const SPACE = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, gutter: 16, form: 20, section: 24 };
export const RADIUS = { control: 10, tile: 14, card: 16, sheet: 24, pill: 999 };
export const SIZE = { target: 44, row: 52, button: 54, tabBar: 62 };

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const type = (fontSize, lineHeight, weight) => ({ fontSize, lineHeight, fontFamily: FONTS[weight] });

export const TYPE = {
  display: { ...type(34, 40, 'bold'), letterSpacing: -0.8 },
  question: { ...type(26, 32, 'bold'), letterSpacing: -0.5 },
  figure: { ...type(22, 28, 'bold'), letterSpacing: -0.4 },
  section: type(17, 22, 'semibold'),
  title: type(16, 21, 'semibold'),
  body: type(15, 22, 'regular'),
  label: type(13, 18, 'semibold'),
  meta: type(13, 18, 'regular'),
  caption: type(12, 16, 'medium'),
};
