export const spacing = {
  tight: 4,
  small: 6,
  gap: 10,
  medium: 12,
  gutter: 16,
  section: 24,
} as const;

export const radii = { sheet: 24, card: 22, tile: 18, field: 16, icon: 14, pill: 999 } as const;

export const sizes = { touchTarget: 44, mainButton: 52, field: 52, maxSheetWidth: 480 } as const;

/** Text in tabs, badges and headline figures grows no further, because its container cannot. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
