import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = { Inter_500Medium, Inter_700Bold, Inter_800ExtraBold };

export const fontFamilies = {
  medium: 'Inter_500Medium',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

const { medium, bold, extraBold } = fontFamilies;

export const typography = {
  display: { fontFamily: extraBold, fontSize: 46, lineHeight: 54, letterSpacing: -1.5 },
  tabTitle: { fontFamily: extraBold, fontSize: 30, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  header: { fontFamily: extraBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  rowTitle: { fontFamily: bold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
