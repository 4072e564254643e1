import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../theme';
import { AppText, type AppTextProps } from './AppText';
import { useMaxFontScale } from './fontScale';

// Approximate advance widths in Inter Bold.
const DIGIT_WIDTH_EM = 0.67;
const NARROW_WIDTH_EM = 0.32;
const NARROW_CHARACTERS = /[\s.,:fijlrt]/g;

interface FittedTextProps extends AppTextProps {
  children: string;
}

/**
 * A figure that shrinks to the width of its parent instead of breaking between digits.
 * It keeps its line height, so the layout around it does not move.
 */
export function FittedText({ variant = 'title', style, children, ...textProps }: FittedTextProps): ReactNode {
  const { typography } = useTheme();
  const { fontScale } = useWindowDimensions();
  const maxFontScale = useMaxFontScale(variant);
  const [availableWidth, setAvailableWidth] = useState(0);

  const scale = Math.min(fontScale, maxFontScale);
  const preferredSize = typography[variant].fontSize * scale;
  const fittingSize = availableWidth > 0 ? availableWidth / estimateWidthEm(children) : preferredSize;
  const fontSize = Math.max(typography.badge.fontSize, Math.floor(Math.min(preferredSize, fittingSize)));

  return (
    <View
      style={{ alignSelf: 'stretch' }}
      onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}
    >
      <AppText
        {...textProps}
        variant={variant}
        allowFontScaling={false}
        style={[style, { fontSize, lineHeight: typography[variant].lineHeight * scale }]}
      >
        {children}
      </AppText>
    </View>
  );
}

function estimateWidthEm(text: string): number {
  const narrowCount = text.match(NARROW_CHARACTERS)?.length ?? 0;
  return narrowCount * NARROW_WIDTH_EM + (text.length - narrowCount) * DIGIT_WIDTH_EM;
}
