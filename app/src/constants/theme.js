export const Colors = {
  primary: '#D81B60',
  primaryText: '#BE185D',
  primaryDeep: '#9D174D',
  primaryTint: '#FDF2F8',
  primarySoft: '#F9A8D4',
  primaryBorder: '#F5BFD4',

  page: '#FAFAFA',
  card: '#FFFFFF',
  border: '#E5E7EB',
  divider: '#F0F1F3',
  neutralTint: '#F3F4F6',
  neutralFill: '#D1D5DB',
  track: '#EFEFF2',
  marker: '#9CA3AF',
  backdrop: 'rgba(17, 24, 39, 0.45)',
  transparent: 'transparent',

  text: '#111827',
  textSecondary: '#4B5563',
  textMuted: '#6B7280',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#FDF2F8',
  onPrimaryFaint: 'rgba(255, 255, 255, 0.22)',

  good: '#047857',
  goodTint: '#D1FAE5',
  goodFill: '#10B981',
  warning: '#92400E',
  warningText: '#B45309',
  warningTint: '#FEF3C7',
  warningFill: '#F59E0B',
  error: '#B91C1C',
  errorTint: '#FEE2E2',
  errorFill: '#EF4444',

  gaugeCentre: '#FBD04B',
  gaugeText: '#500724',
};

/** Text colour for each `tone` of AppText and Icon. */
export const TextTones = {
  default: Colors.text,
  secondary: Colors.textSecondary,
  muted: Colors.textMuted,
  neutral: Colors.textSecondary,
  primary: Colors.primaryText,
  good: Colors.good,
  warning: Colors.warningText,
  error: Colors.error,
  onPrimary: Colors.onPrimary,
  onPrimaryMuted: Colors.onPrimaryMuted,
};

/** For each status `tone`: `text` is legible on `tint`, and `fill` draws bars and borders. */
export const StatusTones = {
  neutral: { text: Colors.textSecondary, tint: Colors.neutralTint, fill: Colors.neutralFill },
  primary: { text: Colors.primaryText, tint: Colors.primaryTint, fill: Colors.primary },
  good: { text: Colors.good, tint: Colors.goodTint, fill: Colors.goodFill },
  warning: { text: Colors.warning, tint: Colors.warningTint, fill: Colors.warningFill },
  error: { text: Colors.error, tint: Colors.errorTint, fill: Colors.errorFill },
};

export const Spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };

export const Radius = { badge: 8, control: 12, card: 18, sheet: 26, pill: 999 };

export const Sizes = { touchTarget: 48, control: 50, tile: 44, addButton: 56, rowInset: 14 };

export const Opacity = { pressed: 0.6, disabled: 0.45 };

/** The weight is part of each family: adding `fontWeight` makes Android use the system font. */
export const Fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  display: 'Fraunces_600SemiBold',
};

export const Typography = {
  display: { fontFamily: Fonts.display, fontSize: 38, lineHeight: 46 },
  title: { fontFamily: Fonts.display, fontSize: 28, lineHeight: 36 },
  figure: { fontFamily: Fonts.display, fontSize: 26, lineHeight: 32 },
  figureSmall: { fontFamily: Fonts.display, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: Fonts.display, fontSize: 19, lineHeight: 26 },
  subheading: { fontFamily: Fonts.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: Fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: Fonts.semibold, fontSize: 16, lineHeight: 21 },
  bodySmall: { fontFamily: Fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: Fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: Fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: Fonts.semibold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: Fonts.regular, fontSize: 12, lineHeight: 16 },
  microStrong: { fontFamily: Fonts.semibold, fontSize: 12, lineHeight: 16 },
};

export const Shadows = {
  card: { boxShadow: '0 1px 3px rgba(17, 24, 39, 0.07)' },
  panel: { boxShadow: '0 -4px 16px rgba(17, 24, 39, 0.09)' },
  floating: { boxShadow: '0 6px 16px rgba(17, 24, 39, 0.2)' },
};
