export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 64 } as const;
export const RADIUS = { field: 14, card: 16, button: 18, pill: 999 } as const;
export const SIZE_PT = { target: 48, button: 52, tabBar: 62, contentWidth: 640 } as const;

export const FONT = { regular: "Roboto400", medium: "Roboto500", bold: "Roboto700" } as const;

export const TYPE = {
  caption: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONT.medium, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: FONT.medium, fontSize: 16, lineHeight: 22 },
  heading: { fontFamily: FONT.bold, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: FONT.bold, fontSize: 28, lineHeight: 34 },
  display: { fontFamily: FONT.bold, fontSize: 48, lineHeight: 54 },
} as const;
