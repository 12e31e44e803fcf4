export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

/** Amber, the doubt colours, means "check this" and nothing else. */
export const LIGHT_COLORS = {
  header: '#2B3A8F',
  onHeader: '#FFFFFF',
  accent: '#2B3A8F',
  onAccent: '#FFFFFF',
  accentFill: '#E8EBF9',
  page: '#F3F5FA',
  card: '#FFFFFF',
  track: '#E6E9F3',
  line: '#E1E5EF',
  fieldLine: '#B9C1D6',
  text: '#1B2233',
  muted: '#5A6478',
  doubt: '#7A4A00',
  doubtFill: '#FFF4DC',
  doubtLine: '#B87400',
  danger: '#B3261E',
  dangerFill: '#FCEBE9',
  success: '#17693A',
  successFill: '#E1F4E8',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  header: '#1F2A66',
  onHeader: '#FFFFFF',
  accent: '#AEBBFF',
  onAccent: '#141B45',
  accentFill: '#252E52',
  page: '#0F131D',
  card: '#1A2030',
  track: '#272E42',
  line: '#2A3247',
  fieldLine: '#4C5775',
  text: '#F1F3F9',
  muted: '#A3ADC2',
  doubt: '#FFD68A',
  doubtFill: '#33270F',
  doubtLine: '#E0A030',
  danger: '#FF9C94',
  dangerFill: '#3D1D1C',
  success: '#7BD89B',
  successFill: '#15321F',
};

/** Paper in a preview looks the same in both themes. */
export const PAPER_COLORS = {
  paper: '#FFFFFF',
  outline: '#B9C1D6',
  blank: '#EEF0F6',
  muted: LIGHT_COLORS.muted,
  accent: LIGHT_COLORS.accent,
};

export const PAPER_SHADOW = '0 2px 12px rgba(20, 27, 69, 0.2)';

/** A meaning, with the colours of its words and of the ground behind them. */
export const TONES = {
  accent: {ink: 'accent', fill: 'accentFill'},
  neutral: {ink: 'muted', fill: 'track'},
  doubt: {ink: 'doubt', fill: 'doubtFill'},
  danger: {ink: 'danger', fill: 'dangerFill'},
  success: {ink: 'success', fill: 'successFill'},
} satisfies Record<string, {ink: ColorName; fill: ColorName}>;

export type Tone = keyof typeof TONES;
