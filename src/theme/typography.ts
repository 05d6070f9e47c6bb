import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';

// Each weight is its own family: with `fontWeight`, Android falls back to a system face.
export const FONT_ASSETS = {
  DMSans_400Regular,
  DMSans_700Bold,
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_700Bold,
  SpaceMono_700Bold,
};

const LATIN_FONTS = {
  regular: 'DMSans_400Regular',
  bold: 'DMSans_700Bold',
  mono: 'SpaceMono_700Bold',
};
const ARABIC_FONTS = {
  ...LATIN_FONTS,
  regular: 'IBMPlexSansArabic_400Regular',
  bold: 'IBMPlexSansArabic_700Bold',
};

const TEXT_VARIANTS = {
  display: { face: 'bold', fontSize: 30 },
  title: { face: 'bold', fontSize: 22 },
  heading: { face: 'bold', fontSize: 18 },
  button: { face: 'bold', fontSize: 16 },
  input: { face: 'regular', fontSize: 16 },
  body: { face: 'regular', fontSize: 15 },
  bodyBold: { face: 'bold', fontSize: 15 },
  label: { face: 'bold', fontSize: 14 },
  caption: { face: 'regular', fontSize: 13 },
  captionBold: { face: 'bold', fontSize: 13 },
  small: { face: 'regular', fontSize: 12 },
  smallBold: { face: 'bold', fontSize: 12 },
  headlineFigure: { face: 'mono', fontSize: 34 },
  figure: { face: 'mono', fontSize: 21 },
  code: { face: 'mono', fontSize: 15 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}

export function getFontStyle(variant: TextVariant, isArabicScript: boolean): FontStyle {
  const { face, fontSize } = TEXT_VARIANTS[variant];
  const isMonospace = face === 'mono';
  return {
    fontFamily: (isArabicScript ? ARABIC_FONTS : LATIN_FONTS)[face],
    fontSize,
    lineHeight: Math.round(fontSize * (isArabicScript && !isMonospace ? 1.55 : 1.3)),
    letterSpacing: isMonospace ? fontSize * -0.03 : 0,
  };
}
