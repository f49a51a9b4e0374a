import { BROWSER_TEXT_SCALE } from '@/platform/textSize';

export const FONTS = {
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

interface Face {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

const face = (fontFamily: string, size: number, line: number): Face => ({
  fontFamily,
  fontSize: size * BROWSER_TEXT_SCALE,
  lineHeight: line * BROWSER_TEXT_SCALE,
});

export const TYPE = {
  title: face(FONTS.semibold, 24, 30),
  heading: face(FONTS.semibold, 18, 24),
  strong: face(FONTS.semibold, 16, 22),
  body: face(FONTS.medium, 16, 22),
  label: face(FONTS.medium, 14, 20),
  caption: face(FONTS.medium, 13, 18),
  axis: face(FONTS.medium, 11, 15),
};

/** A safe width for one of Inter's tabular characters, as a share of the font size. */
export const FIGURE_WIDTH = 0.62;
