import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme';

const GRADIENT_HEIGHT = 320;
const WAVE_HEIGHT = 200;

export function Backdrop({ hasBottomWaves }: { hasBottomWaves?: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.backdrop, { backgroundColor: colors.background }]}
    >
      <LinearGradient colors={[colors.backdropTop, colors.background]} style={styles.gradient}>
        <Svg width="100%" height={WAVE_HEIGHT} viewBox="0 0 390 200" preserveAspectRatio="none">
          <Path d="M0 0h390v40c-70 14-110 50-190 52S70 126 0 138Z" fill={colors.backdropWave} />
          <Path d="M0 0h390v84c-70 14-100 64-190 62S70 188 0 200Z" fill={colors.backdropWave} />
        </Svg>
      </LinearGradient>
      {hasBottomWaves && (
        <Svg width="100%" height="40%" viewBox="0 0 390 340" preserveAspectRatio="none">
          <Path d="M0 116c90 10 130-54 220-54s110-46 170-62v340H0Z" fill={colors.backdropWave} />
          <Path d="M0 166c100 8 140-50 230-48s110-40 160-52v274H0Z" fill={colors.backdropWave} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'space-between', overflow: 'hidden', pointerEvents: 'none' },
  gradient: { height: GRADIENT_HEIGHT },
});
