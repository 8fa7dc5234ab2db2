/** The card's tokens equal those of the client's page: `server/telli/offer_page/templates/card.css`. */

import { StyleSheet, type TextStyle } from "react-native";

import { brand } from "@/constants/theme";
import { fonts } from "@/constants/typography";

export const cardColors = {
  ornament: "#D4A73C",
  innerBorder: "#6F5834",
  secondaryText: "#BDB8CC",
  background: "#0C0C1B",
  shadow: "rgba(38, 24, 4, 0.28)",
};

const serif: TextStyle = { fontVariant: ["lining-nums"], textAlign: "center" };
const heading: TextStyle = { ...serif, fontFamily: fonts.serifBold, color: brand.paleGold };
const item: TextStyle = { ...serif, fontFamily: fonts.serif, color: brand.ivory };

export const cardTextStyles = StyleSheet.create({
  businessName: { color: brand.gold, letterSpacing: 2.9, textAlign: "center" },
  title: { ...heading, fontSize: 38, lineHeight: 46 },
  smallTitle: { ...heading, fontSize: 27, lineHeight: 33 },
  price: { ...heading, fontSize: 34, lineHeight: 41 },
  item: { ...item, fontSize: 21, lineHeight: 25 },
  smallItem: { ...item, fontSize: 18, lineHeight: 22 },
  note: { color: cardColors.secondaryText, textAlign: "center" },
});
