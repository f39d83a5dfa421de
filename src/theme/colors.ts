export interface ThemeColors {
  background: string;
  card: string;
  fill: string;
  border: string;
  /** The outline of an unchecked control, with 3:1 contrast. */
  controlBorder: string;
  text: string;
  textSecondary: string;
  accent: string;
  onAccent: string;
  accentText: string;
  accentTint: string;
  accentBorder: string;
  success: string;
  successTint: string;
  warning: string;
  warningTint: string;
  error: string;
  errorTint: string;
  scrim: string;
  /** Text on the hero and the camera, which are dark in both themes. */
  onDark: string;
  onDarkSecondary: string;
  onDarkFill: string;
}

export type ColorName = keyof ThemeColors;

const sharedColors = {
  accent: '#EF7725',
  onAccent: '#1A1A1A',
  accentBorder: 'rgba(239, 119, 37, 0.3)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  onDark: '#FFFFFF',
  onDarkSecondary: '#D9D8E3',
  onDarkFill: 'rgba(255, 255, 255, 0.16)',
};

export const lightColors: ThemeColors = {
  ...sharedColors,
  background: '#FFFFFF',
  card: '#FFFFFF',
  fill: '#F6F5F3',
  border: '#E6E4E1',
  controlBorder: '#8A8885',
  text: '#1A1A1A',
  textSecondary: '#666666',
  accentText: '#B04A06',
  accentTint: 'rgba(239, 119, 37, 0.12)',
  success: '#047857',
  successTint: '#E2F6EE',
  warning: '#92400E',
  warningTint: '#FEF0D9',
  error: '#B91C1C',
  errorTint: '#FDEAEA',
};

export const darkColors: ThemeColors = {
  ...sharedColors,
  background: '#1E1F22',
  card: '#2B2D31',
  fill: '#383A40',
  border: '#3F4147',
  controlBorder: '#8E939B',
  text: '#F2F3F5',
  textSecondary: '#B5BAC1',
  accentText: '#FFA766',
  accentTint: 'rgba(239, 119, 37, 0.16)',
  success: '#5FDBA7',
  successTint: '#26423A',
  warning: '#F0B232',
  warningTint: '#473D2A',
  error: '#FF8A8D',
  errorTint: '#472F33',
};

export const heroColors = {
  sky: ['#171A2B', '#2A2342', '#6B3340'],
  sea: '#151827',
  sun: ['#FFC27A', '#EF7725'],
  onboardDot: '#5FDBA7',
} as const;

export type Tone = 'neutral' | 'accent' | 'solid' | 'success' | 'warning' | 'error' | 'onDark';

/** The fill and the content color of pills, tiles and banners. */
export const TONE_COLORS: Record<Tone, { fill: ColorName; content: ColorName }> = {
  neutral: { fill: 'fill', content: 'text' },
  accent: { fill: 'accentTint', content: 'accentText' },
  solid: { fill: 'accent', content: 'onAccent' },
  success: { fill: 'successTint', content: 'success' },
  warning: { fill: 'warningTint', content: 'warning' },
  error: { fill: 'errorTint', content: 'error' },
  onDark: { fill: 'onDarkFill', content: 'onDark' },
};
