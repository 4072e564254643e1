import type { ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

export function BrandMark({ size = 76 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={18} fill={colors.logoBackground} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M16 47 32 16l16 31" stroke={colors.textOnSummary} strokeWidth={6} />
        <Path d="m27 41 4.2 4.4L38.8 36" stroke={colors.summaryAccent} strokeWidth={4} />
      </G>
    </Svg>
  );
}
