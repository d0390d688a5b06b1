import { DefaultTheme } from '@react-navigation/native';

export const colors = {
  page: '#F4F7FB',
  card: '#FFFFFF',
  hairline: '#D9E2EC',
  // The edge of a field or control, at 3:1 against the card.
  outline: '#8494A8',
  navy: '#173B6C',
  navyTint: '#EAF1FB',
  orange: '#F28C28',
  orangeTint: '#FFF0DD',
  orangeText: '#AA590A',
  cream: '#FFF8E5',
  gold: '#E7C37B',
  text: '#1E293B',
  muted: '#5F6F85',
  onNavy: '#FFFFFF',
  mutedOnNavy: '#D7E3F3',
  good: '#146948',
  goodTint: '#E7F7EF',
  warning: '#7A6118',
  bad: '#A03333',
  badTint: '#FDECEC',
  glass: 'rgba(255, 255, 255, 0.14)',
  scrim: 'rgba(15, 35, 66, 0.55)',
  clear: 'transparent',
};

/** From the top of a picture down to where white text stands on it. */
export const navyFade = ['rgba(23, 59, 108, 0)', 'rgba(23, 59, 108, 0.82)', colors.navy];

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { sm: 10, md: 14, lg: 18, xl: 24, pill: 999 };

export const sizes = { touch: 44, control: 54 };

export const fonts = {
  regular: 'Jakarta-Regular',
  semibold: 'Jakarta-SemiBold',
  bold: 'Jakarta-Bold',
};

const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const typography = {
  overline: { ...face(fonts.bold, 12, 16), letterSpacing: 1.6, textTransform: 'uppercase' },
  caption: face(fonts.semibold, 12, 16),
  small: face(fonts.regular, 13, 19),
  label: face(fonts.semibold, 13, 19),
  body: face(fonts.regular, 15, 23),
  strong: face(fonts.bold, 15, 23),
  heading: face(fonts.bold, 17, 23),
  section: face(fonts.bold, 20, 26),
  amount: face(fonts.bold, 24, 30),
  title: face(fonts.bold, 30, 36),
  figure: face(fonts.bold, 44, 52),
};

export const shadows = {
  card: { boxShadow: '0 6px 14px rgba(23, 59, 108, 0.08)' },
  raised: { boxShadow: '0 8px 24px rgba(23, 59, 108, 0.22)' },
};

/** An ink and the tint that it stands on, for pills, tiles and notices. Both name colours. */
export const tones = {
  navy: { ink: 'navy', tint: 'navyTint' },
  orange: { ink: 'orangeText', tint: 'orangeTint' },
  good: { ink: 'good', tint: 'goodTint' },
  warning: { ink: 'warning', tint: 'cream', border: 'gold' },
  bad: { ink: 'bad', tint: 'badTint' },
  plain: { ink: 'navy', tint: 'card' },
  glass: { ink: 'onNavy', tint: 'glass' },
};

const surface = (backgroundColor, borderColor = backgroundColor) => ({
  backgroundColor,
  borderColor,
});

export const variants = {
  button: {
    primary: { ink: 'text', surface: surface(colors.orange) },
    secondary: { ink: 'navy', surface: surface(colors.card, colors.hairline) },
    navy: { ink: 'onNavy', surface: surface(colors.navy) },
    tinted: { ink: 'navy', surface: surface(colors.navyTint) },
    danger: { ink: 'bad', surface: surface(colors.badTint) },
    quiet: { ink: 'navy', surface: surface(colors.clear) },
    glass: { ink: 'onNavy', surface: surface(colors.glass, colors.clear) },
  },
  card: {
    plain: { ...surface(colors.card, colors.hairline), ...shadows.card },
    cream: surface(colors.cream, colors.gold),
    tinted: surface(colors.navyTint),
    navy: surface(colors.navy),
  },
};

export const navigatorTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.navy },
};
