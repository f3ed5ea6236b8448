import type { TextStyle } from 'react-native';

export const FONT_FAMILY = { regular: 'Montserrat-Medium', bold: 'Montserrat-Bold' };

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILY.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONT_FAMILY.bold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 20 },
  captionBold: { fontFamily: FONT_FAMILY.bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
