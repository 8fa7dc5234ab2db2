import type { TextStyle } from "react-native";

/** Each weight is its own family, because Android does not select weights of loaded fonts. */
export const fonts = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  serif: "CormorantGaramond_500Medium",
  serifBold: "CormorantGaramond_700Bold",
};

const serifHeading: TextStyle = { fontFamily: fonts.serifBold, fontVariant: ["lining-nums"] };

export const textStyles = {
  display: { ...serifHeading, fontSize: 28, lineHeight: 34 },
  figure: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  subheading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  overline: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.4 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

export const MAX_FONT_SCALE = 1.6;
