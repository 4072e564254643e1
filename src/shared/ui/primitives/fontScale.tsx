import { createContext, useContext, type ReactNode } from 'react';
import type { TextVariant } from '../../theme';

const MAX_FONT_SCALE = 2;
const LIMITED_FONT_SCALE = 1.4;

// These variants are already large, and scale less so that a single word still fits on a line.
const VARIANT_MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.3,
  heading: 1.7,
};

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** For an area that does not scroll, whose text at full scale would leave no room for the content. */
export function LimitedFontScale({ children }: { children: ReactNode }): ReactNode {
  return <MaxFontScaleContext value={LIMITED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

export function useMaxFontScale(variant: TextVariant): number {
  return Math.min(useContext(MaxFontScaleContext), VARIANT_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE);
}
