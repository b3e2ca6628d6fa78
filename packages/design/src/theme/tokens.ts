/** Smaller line heights clip stacked diacritics (Ẩ, Ỗ, Ắ). `fontFamily` selects the weight. */
export const typography = {
  amountLarge: { fontFamily: 'Nunito-Black', fontSize: 40, lineHeight: 58 },
  amount: { fontFamily: 'Nunito-Black', fontSize: 34, lineHeight: 50 },
  display: { fontFamily: 'Nunito-Black', fontSize: 28, lineHeight: 42 },
  title: { fontFamily: 'Nunito-ExtraBold', fontSize: 22, lineHeight: 32 },
  heading: { fontFamily: 'Nunito-ExtraBold', fontSize: 18, lineHeight: 26 },
  button: { fontFamily: 'Nunito-ExtraBold', fontSize: 16, lineHeight: 24 },
  body: { fontFamily: 'BeVietnamPro-Regular', fontSize: 15, lineHeight: 25 },
  bodyStrong: { fontFamily: 'BeVietnamPro-SemiBold', fontSize: 15, lineHeight: 25 },
  label: { fontFamily: 'BeVietnamPro-SemiBold', fontSize: 13, lineHeight: 22 },
  footnote: { fontFamily: 'BeVietnamPro-Regular', fontSize: 13, lineHeight: 22 },
  caption: { fontFamily: 'BeVietnamPro-Medium', fontSize: 12, lineHeight: 20 },
  micro: { fontFamily: 'BeVietnamPro-SemiBold', fontSize: 11, lineHeight: 19 },
};

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;

export const spacing = { '1': 4, '2': 8, '3': 12, '4': 16, '5': 24, '6': 32, '7': 48 } as const;

export const radius = { xs: 6, sm: 12, md: 16, lg: 24, xl: 32, full: 999 } as const;

export const size = {
  touchTarget: 44,
  button: 52,
  input: 56,
  listRow: 60,
  categoryIcon: 40,
  header: 56,
  tabBar: 56,
  screenPadding: 16,
  iconStrokeWidth: 2,
  denseRow: 52,
} as const;

export const motion = {
  duration: { fast: 120, base: 200, slow: 320 },
  easing: [0.22, 1, 0.36, 1],
  spring: { damping: 14, stiffness: 220, mass: 1 },
  pressScale: 0.97,
} as const;
