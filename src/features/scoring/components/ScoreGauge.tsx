import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme, type Tone } from '../../../shared/theme';
import { AppText } from '../../../shared/ui';

const MAX_SCORE = 1000;
const WIDTH = 140;
const STROKE_WIDTH = 12;
const CENTER = WIDTH / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const HEIGHT = CENTER + STROKE_WIDTH / 2;

/** The part of a semicircle that runs clockwise from its left end over `fraction` of its length. */
function buildArcPath(fraction: number): string {
  const endX = CENTER - RADIUS * Math.cos(Math.PI * fraction);
  const endY = CENTER - RADIUS * Math.sin(Math.PI * fraction);
  return `M ${CENTER - RADIUS} ${CENTER} A ${RADIUS} ${RADIUS} 0 0 1 ${endX} ${endY}`;
}

export function ScoreGauge({ score, tone }: { score: number; tone: Tone }): ReactNode {
  const { t } = useTranslation('scoring');
  const { colors, tones } = useTheme();
  const arcProps = { fill: 'none', strokeWidth: STROKE_WIDTH, strokeLinecap: 'round' } as const;
  return (
    <View accessible role="img" aria-label={t('score.summary', { score, maximum: MAX_SCORE })}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path {...arcProps} d={buildArcPath(1)} stroke={colors.divider} />
        <Path {...arcProps} d={buildArcPath(score / MAX_SCORE)} stroke={tones[tone].color} />
      </Svg>
      {/* The arc has a fixed size, so the text inside it does not scale. */}
      <View style={styles.labels}>
        <AppText variant="title" allowFontScaling={false}>
          {score}
        </AppText>
        <AppText variant="caption" tone="muted" allowFontScaling={false}>
          {t('score.maximum', { maximum: MAX_SCORE })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center' },
});
