export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { field: 8, card: 12, dialog: 16, pill: 999 } as const;

export const SIZE = {
  touchTarget: 48,
  chipHeight: 40,
  photoTile: 80,
  /** Bottom padding that lets a list's last row scroll clear of the FAB. */
  fabClearance: 96,
  twoColumnMinWidth: 600,
  contentMaxWidth: 640,
  dialogMaxWidth: 420,
} as const;

export const ICON_SIZE = { xs: 14, sm: 18, md: 22, lg: 24, xl: 56 } as const;

export const SHADOW = {
  card: '0 1px 2px rgba(0, 0, 0, 0.06)',
  floating: '0 4px 12px rgba(0, 0, 0, 0.24)',
} as const;

export const OPACITY = { pressed: 0.6, disabled: 0.4 } as const;

/** A weight is selected by family, which works the same on iOS and Android. */
export const FONT_FAMILY = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILY.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  headline: { fontFamily: FONT_FAMILY.bold, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 16, lineHeight: 22 },
  action: { fontFamily: FONT_FAMILY.semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  input: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILY.semiBold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: FONT_FAMILY.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MOTION_DURATION_MS = 180;
