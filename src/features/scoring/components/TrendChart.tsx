import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline, Text } from 'react-native-svg';
import { useTheme } from '../../../shared/theme';
import { describeSeries, type RatioSeries } from '../model/ratios';
import { computeChartLayout, computeTicks, formatTick, type ChartPoint } from '../model/trendChart';

const CHART_HEIGHT = 156;
const LABEL_CHARACTER_WIDTH = 7;
// Half the width of a year label, which is centered under its point.
const PLOT_INSET = 18;
const POINT_RADIUS = 4;
const LINE_WIDTH = 2.5;
const AREA_OPACITY = 0.12;

export function TrendChart({ series }: { series: RatioSeries }): ReactNode {
  const { t } = useTranslation('scoring');
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={t('ratios.chartSummary', { summary: describeSeries(series) })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && <Plot series={series} width={width} />}
    </View>
  );
}

function Plot({ series, width }: { series: RatioSeries; width: number }): ReactNode {
  const { colors, spacing, typography } = useTheme();
  const { fontFamily, fontSize } = typography.caption;
  const labelProps = { fontFamily, fontSize, fill: colors.textMuted };
  const { isPercentage } = series.latestRatio;

  const ticks = computeTicks(series.ratios);
  const maxLabelLength = Math.max(...ticks.map((tick) => formatTick(tick, isPercentage).length));
  const axisWidth = maxLabelLength * LABEL_CHARACTER_WIDTH + spacing.sm;
  const gridLeft = axisWidth + spacing.sm;
  const { gridLines, yearLabels, segments, zeroY } = computeChartLayout(series.ratios, ticks, {
    left: gridLeft + PLOT_INSET,
    right: width - PLOT_INSET,
    top: spacing.sm,
    bottom: CHART_HEIGHT - spacing.xl,
  });

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {gridLines.map(({ value, y }) => (
        <G key={value}>
          <Line
            x1={gridLeft}
            x2={width}
            y1={y}
            y2={y}
            stroke={value === 0 ? colors.inactive : colors.divider}
          />
          <Text {...labelProps} x={axisWidth} y={y + fontSize / 3} textAnchor="end">
            {formatTick(value, isPercentage)}
          </Text>
        </G>
      ))}
      {yearLabels.map(({ year, x }) => (
        <Text key={year} {...labelProps} x={x} y={CHART_HEIGHT - spacing.xs} textAnchor="middle">
          {year}
        </Text>
      ))}
      {segments.map((points, index) => (
        <LineSegment key={index} points={points} zeroY={zeroY} />
      ))}
    </Svg>
  );
}

function LineSegment({ points, zeroY }: { points: ChartPoint[]; zeroY: number }): ReactNode {
  const { colors, tones } = useTheme();
  const strokeProps = { stroke: tones.brand.color, strokeWidth: LINE_WIDTH };
  const lineVertices = points.map(({ x, y }) => `${x},${y}`);
  const baselineVertices = points.map(({ x }) => `${x},${zeroY}`).reverse();
  return (
    <G>
      <Polygon
        points={[...lineVertices, ...baselineVertices].join(' ')}
        fill={tones.brand.color}
        fillOpacity={AREA_OPACITY}
      />
      <Polyline {...strokeProps} points={lineVertices.join(' ')} fill="none" strokeLinejoin="round" />
      {points.map(({ year, x, y }) => (
        <Circle key={year} {...strokeProps} cx={x} cy={y} r={POINT_RADIUS} fill={colors.card} />
      ))}
    </G>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });
