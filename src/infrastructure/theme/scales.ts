export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { tile: 8, control: 12, card: 16, chip: 20, sheet: 24 } as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** Forms and lists stop growing here, so that a wide window does not merely stretch them. */
export const READABLE_WIDTH = 720;

export const shadow = {
  card: '0 2px 8px rgba(0, 0, 0, 0.06)',
  floating: '0 4px 12px rgba(0, 0, 0, 0.15)',
  sheet: '0 0 24px rgba(0, 0, 0, 0.18)',
} as const;

/** Each weight is a face of its own: setting fontWeight on the regular face would fake it. */
export const font = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semibold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
} as const;

export const typeScale = {
  title: { fontFamily: font.bold, fontSize: 32, lineHeight: 40 },
  subtitle: { fontFamily: font.semibold, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: font.semibold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: font.semibold, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: font.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: font.regular, fontSize: 14, lineHeight: 20 },
  note: { fontFamily: font.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: font.semibold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: font.medium, fontSize: 12, lineHeight: 16 },
} as const;

export const HOVERED_OPACITY = 0.9;
