/** The only place with colours. Tailwind classes, drawings and reports all read them from here. */
export const colors = {
  brand: '#3A78B5',
  deep: '#295E94',
  tint: '#DCEEFF',
  tintLine: '#B8D8F8',
  page: '#F8FAFC',
  card: '#FFFFFF',
  well: '#F1F5F9',
  line: '#E2E8F0',
  fieldLine: '#7C8BA1',
  heading: '#0F172A',
  body: '#1E293B',
  secondary: '#475569',
  placeholder: '#64748B',
  success: '#166534',
  successTint: '#F0FDF4',
  warning: '#92400E',
  warningTint: '#FFFBEB',
  error: '#B91C1C',
  errorTint: '#FEF2F2',
  gravel: '#065F46',
  shade: '#8FBCE8',
  highlight: '#B33C0A',
} as const;

export type ColorName = keyof typeof colors;

/** An icon's colour and the square behind it. */
export const tones = {
  brand: { ink: colors.deep, ground: colors.tint },
  sand: { ink: colors.warning, ground: '#FEF3C7' },
  gravel: { ink: colors.gravel, ground: '#D1FAE5' },
  steel: { ink: colors.secondary, ground: colors.line },
  brick: { ink: colors.error, ground: '#FEE2E2' },
} as const;

export type Tone = keyof typeof tones;

/** Slices of a donut or pieces of a cut bar, in order. White text reads on each. */
export const series = ['#295E94', '#B45309', '#047857', '#7C3AED', '#B91C1C', '#475569', '#0E7490', '#A21CAF'] as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;

export const fonts = { regular: 'Inter_400Regular', medium: 'Inter_600SemiBold', bold: 'Inter_700Bold' } as const;

export const shadows = { tabBar: '0 -4px 16px rgba(30, 41, 59, 0.06)' } as const;

/** From this width, inputs and results stand side by side. */
export const WIDE_SCREEN = 768;

/** The picture on a calculator's tile. */
export const THUMBNAIL = { width: 76, height: 48 } as const;
