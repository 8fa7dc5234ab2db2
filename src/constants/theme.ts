export type ColorScheme = "light" | "dark";

const lightColors = {
  backgroundTop: "#FFFFFF",
  backgroundBottom: "#F8E9C8",
  surface: "#FFFFFF",
  mutedSurface: "#FAF8F4",
  border: "#E8E3DA",
  backdrop: "rgba(12, 12, 27, 0.5)",
  shadow: "rgba(74, 52, 12, 0.09)",
  text: "#17142B",
  secondaryText: "#625E70",
  action: "#4E3975",
  onAction: "#FFFFFF",
  actionTint: "#EFEBF6",
  actionMuted: "#CCC1E4",
  onGold: "#17142B",
  freeMarker: "#E9E8EC",
  onFreeMarker: "#85818F",
  optionMarker: "#F5A623",
  onOptionMarker: "#17142B",
  optionTint: "#FEF1D8",
  optionText: "#8A4F00",
  bookedMarker: "#027A3A",
  onBookedMarker: "#FFFFFF",
  bookedTint: "#E2F3E9",
  bookedText: "#026B33",
  closedMarker: "#4A4658",
  onClosedMarker: "#FFFFFF",
  danger: "#B91C1C",
  onDanger: "#FFFFFF",
  dangerTint: "#FBE9E9",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  backgroundTop: "#0C0C1B",
  backgroundBottom: "#150F24",
  surface: "#201D36",
  mutedSurface: "#292642",
  border: "#3A3655",
  backdrop: "rgba(0, 0, 0, 0.62)",
  shadow: "rgba(0, 0, 0, 0.3)",
  text: "#F5F2EA",
  secondaryText: "#ABA6BC",
  action: "#C9B6F2",
  onAction: "#17142B",
  actionTint: "#322A52",
  actionMuted: "#5B4F86",
  onGold: "#17142B",
  freeMarker: "#38354F",
  onFreeMarker: "#918CA6",
  optionMarker: "#F5A623",
  onOptionMarker: "#17142B",
  optionTint: "#3D2E12",
  optionText: "#F8C265",
  bookedMarker: "#12864A",
  onBookedMarker: "#FFFFFF",
  bookedTint: "#12352A",
  bookedText: "#6FDCA0",
  closedMarker: "#ABA6BC",
  onClosedMarker: "#17142B",
  danger: "#FF9B94",
  onDanger: "#17142B",
  dangerTint: "#43202A",
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Colours that are the same in both schemes. */
export const brand = {
  panelGradient: ["#2B1F45", "#0C0C1B"],
  goldGradient: ["#F3DC9B", "#D4A73C"],
  cardFrameGradient: ["#F7E7B4", "#B8862B", "#F3DC9B", "#9A6E1E"],
  cardFaceGradient: ["#261C3A", "#0C0C1B"],
  gold: "#E2BE62",
  paleGold: "#F3DC9B",
  ivory: "#FBF3DC",
  onPanel: "#CFCADD",
} as const;

export type Tone = "neutral" | "action" | "option" | "booked" | "danger";

export const toneColors: Record<Tone, { background: ColorName; foreground: ColorName }> = {
  neutral: { background: "freeMarker", foreground: "secondaryText" },
  action: { background: "actionTint", foreground: "action" },
  option: { background: "optionTint", foreground: "optionText" },
  booked: { background: "bookedTint", foreground: "bookedText" },
  danger: { background: "dangerTint", foreground: "danger" },
};

export const spacing = { tiny: 4, small: 8, gap: 10, gutter: 12, card: 14, large: 16, section: 24 };
export const radii = { input: 10, button: 12, section: 14, card: 16, sheet: 20, pill: 999 };
export const sizes = { touchTarget: 44, input: 48, button: 50, header: 50, stripe: 5 };
