import type { TextStyle } from 'react-native';
import type { fonts } from './fonts';

export const colors = {
  page: '#F8FAFC',
  surface: '#FFFFFF',
  sunken: '#F1F5F9',
  line: '#E2E8F0',
  outline: '#CBD5E1',
  scrim: 'rgba(15, 23, 42, 0.45)',

  text: '#1E293B',
  textSecondary: '#64748B',
  /** Secondary text on the wash or a tint, where `textSecondary` lacks contrast. */
  textSoft: '#475569',
  onColor: '#FFFFFF',
  onColorVeil: 'rgba(255, 255, 255, 0.2)',

  primary: '#0D4C92',
  primarySoft: '#E8EFF8',
  selected: '#E6F0FF',
  accent: '#0369A1',
  accentSoft: '#EFF6FF',
  accentLine: '#DBEAFE',
  accentBright: '#38BDF8',
  switchOn: '#2563EB',
  success: '#15803D',
  danger: '#C81E1E',
  stale: '#64748B',
} as const;
export type ColorName = keyof typeof colors;

/** Grounds for icon tiles and avatars. White text meets WCAG AA on each. */
export const tints = {
  navy: colors.primary,
  blue: '#1E40AF',
  sky: colors.accent,
  teal: '#0F766E',
  green: colors.success,
  amber: '#B45309',
  purple: '#6D28D9',
  red: colors.danger,
  slate: '#475569',
} as const;
export type Tint = keyof typeof tints;

/** The ground and ink of chips and notices. */
export const tones = {
  neutral: { ground: colors.sunken, ink: colors.textSoft },
  info: { ground: colors.selected, ink: colors.primary },
  success: { ground: '#DCFCE7', ink: '#166534' },
  warning: { ground: '#FEF3C7', ink: '#78350F' },
  danger: { ground: '#FEE2E2', ink: '#991B1B' },
} as const;
export type Tone = keyof typeof tones;

export const bubbles = {
  mine: tints.blue,
  unsent: '#566FC3',
  theirs: colors.selected,
} as const;

export const gradients = {
  sky: ['#0EA5E9', colors.accent],
  tile: [tints.blue, colors.switchOn],
  night: ['#334155', '#0F172A'],
} as const;

export const wash = { blue: '#84C3F0', mint: '#CDEFE3', haze: '#BBD6F5' };

/** A theme colour made see-through, for what is drawn over the map. */
export const translucent = (hex: string, opacity: number) =>
  hex +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radius = {
  iconTile: 10,
  control: 12,
  card: 16,
  bubble: 18,
  tile: 20,
  panel: 24,
  round: 999,
} as const;

export const sizes = {
  target: 44,
  control: 50,
  row: 64,
  tabBar: 60,
  /** From the screen's sides to what floats over it. */
  floatingMargin: 15,
} as const;

export const shadows = {
  card: '0 1px 4px rgba(15, 23, 42, 0.08)',
  floating: '0 4px 16px rgba(15, 23, 42, 0.14)',
  marker: '0 2px 5px rgba(15, 23, 42, 0.3)',
} as const;

const inter = (
  fontFamily: keyof typeof fonts,
  fontSize: number,
  lineHeight: number,
) => ({ fontFamily, fontSize, lineHeight });

export const typeScale = {
  display: inter('Inter_700Bold', 36, 44),
  largeTitle: inter('Inter_700Bold', 28, 34),
  figure: inter('Inter_700Bold', 24, 30),
  title: inter('Inter_700Bold', 19, 24),
  lead: inter('Inter_400Regular', 17, 25),
  body: inter('Inter_400Regular', 16, 23),
  strong: inter('Inter_600SemiBold', 16, 21),
  label: inter('Inter_600SemiBold', 14, 19),
  detail: inter('Inter_400Regular', 14, 19),
  chip: inter('Inter_600SemiBold', 13, 18),
  caption: inter('Inter_500Medium', 12, 16),
  tiny: inter('Inter_500Medium', 11, 14),
  overline: {
    ...inter('Inter_600SemiBold', 13, 18),
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typeScale;

/** How far text follows the phone's text size. */
export const textGrowth = {
  most: 2,
  /** For a toolbar's text and a map's labels, which the platforms limit too. */
  bar: 1.4,
  /** In points. Titles are large already, and past this a word outgrows a small phone. */
  largest: 32,
} as const;
