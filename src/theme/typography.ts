import type { TextStyle } from 'react-native';

/** Each weight is its own family, named as Android and iOS both find it. */
export const fonts = {
  regular: 'BricolageGrotesque-Regular',
  medium: 'BricolageGrotesque-Medium',
  semiBold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
  extraBold: 'BricolageGrotesque-ExtraBold',
} as const;

export const typeScale = {
  title: { fontFamily: fonts.extraBold, fontSize: 24, lineHeight: 32 },
  bar: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 25 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  question: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 26 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;
