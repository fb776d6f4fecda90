import { Platform } from 'react-native';

// Android does not select a custom font's file by `fontWeight`, so each weight is its own family.
export const fontFamilies = {
  regular: 'Inter_400Regular',
  // iOS does not slant a custom font for `fontStyle`.
  italic: 'Inter_400Regular_Italic',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
} as const;

export const typography = {
  caption: { fontSize: 12, lineHeight: 20, fontFamily: fontFamilies.regular },
  bodySmall: { fontSize: 14, lineHeight: 22, fontFamily: fontFamilies.regular },
  body: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.regular },
  subtitle: { fontSize: 18, lineHeight: 26, fontFamily: fontFamilies.semiBold },
  title: { fontSize: 20, lineHeight: 28, fontFamily: fontFamilies.semiBold },
  headline: { fontSize: 24, lineHeight: 30, fontFamily: fontFamilies.semiBold },
  largeTitle: { fontSize: 26, lineHeight: 32, fontFamily: fontFamilies.semiBold },
} as const;

/** Keeps a header's title readable beside its buttons on a 320-point screen. */
export const MAX_HEADER_FONT_SCALE = 1.4;

export type TextVariant = keyof typeof typography;
