export type ColorScheme = 'light' | 'dark';

export type Tone = 'brand' | 'positive' | 'negative' | 'warning' | 'info' | 'cyan' | 'violet' | 'neutral';

/** A foreground `color` and the `tint` that it is readable on. */
export interface ToneColors {
  color: string;
  tint: string;
}

export const TONES: Record<ColorScheme, Record<Tone, ToneColors>> = {
  light: {
    brand: { color: '#0B6E58', tint: '#E2F3EE' },
    positive: { color: '#14753A', tint: '#E4F5EA' },
    negative: { color: '#B92F43', tint: '#FCEBEE' },
    warning: { color: '#8A5700', tint: '#FDF1D8' },
    info: { color: '#2A58B4', tint: '#E7EEFC' },
    cyan: { color: '#0A6780', tint: '#E0F3F8' },
    violet: { color: '#6339B8', tint: '#F0EAFC' },
    neutral: { color: '#495872', tint: '#EBEFF5' },
  },
  dark: {
    brand: { color: '#4FD8B0', tint: '#12372F' },
    positive: { color: '#5BDD8B', tint: '#14361F' },
    negative: { color: '#FF8B96', tint: '#431A22' },
    warning: { color: '#F7C14B', tint: '#3A2C0C' },
    info: { color: '#8DB2F7', tint: '#1A2B4C' },
    cyan: { color: '#6FD0EA', tint: '#10323D' },
    violet: { color: '#BFA3F7', tint: '#2C2150' },
    neutral: { color: '#A9B7CC', tint: '#232F45' },
  },
};

const SCHEME_INDEPENDENT_COLORS = {
  logoBackground: '#0B6E58',
  summaryStart: '#0D7A62',
  summaryEnd: '#084C40',
  summaryAccent: '#7FE8C8',
  summaryTrack: 'rgba(255, 255, 255, 0.22)',
  textOnSummary: '#FFFFFF',
  textMutedOnSummary: '#E6F7F1',
  textOnAccent: '#04241C',
  mediaBackground: '#000000',
  mediaScrim: 'rgba(0, 0, 0, 0.6)',
  textOnMedia: '#FFFFFF',
};

const LIGHT_COLORS = {
  ...SCHEME_INDEPENDENT_COLORS,
  backdropTop: '#D8EAE8',
  backdropWave: 'rgba(11, 110, 88, 0.06)',
  background: '#F3F6FA',
  card: '#FFFFFF',
  cardBorder: 'rgba(15, 29, 51, 0.07)',
  raisedSurface: '#FFFFFF',
  toast: '#0F1D33',
  field: '#EDF1F6',
  text: '#0F1D33',
  textMuted: '#495872',
  textPlaceholder: '#5F6D85',
  textOnBrand: '#FFFFFF',
  divider: 'rgba(15, 29, 51, 0.09)',
  switchTrack: '#8CCDBB',
  inactive: '#C3CCDA',
  scrim: 'rgba(10, 18, 32, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;

export const COLORS: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: {
    ...SCHEME_INDEPENDENT_COLORS,
    backdropTop: '#0F2A2E',
    backdropWave: 'rgba(79, 216, 176, 0.035)',
    background: '#0A1220',
    card: '#151F31',
    cardBorder: 'rgba(255, 255, 255, 0.09)',
    raisedSurface: '#2F3D57',
    toast: '#2F3D57',
    field: '#1E2A40',
    text: '#E8EEF7',
    textMuted: '#9AAAC2',
    textPlaceholder: '#8797B0',
    textOnBrand: '#04241C',
    divider: 'rgba(255, 255, 255, 0.09)',
    switchTrack: '#1D5A4C',
    inactive: '#3A4863',
    scrim: 'rgba(0, 0, 0, 0.62)',
  },
};
