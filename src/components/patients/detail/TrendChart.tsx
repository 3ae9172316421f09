import { formatRecordDate, SIDE_LABELS } from '@plinth/domain/records/labels';
import type { Trend, TrendSeries } from '@plinth/domain/records/progress';
import { uniq } from 'es-toolkit/array';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg';
import { TYPE_SCALE } from '@/constants/theme';
import { usePalette } from '@/lib/theme/ThemeScope';

const HEIGHT = 160;
const PADDING = { top: 14, right: 8, bottom: 28, left: 34 };

/** The right side is dashed and hollow, so the sides differ by more than colour. */
export function getSeriesStyle({ side }: TrendSeries) {
  return side === 'right'
    ? ({ color: 'warning', isSolid: false } as const)
    : ({ color: 'accent', isSolid: true } as const);
}

function describeSeries({ side, points }: TrendSeries): string {
  const values = points
    .map(({ label, timeMs }) => `${label} on ${formatRecordDate(timeMs)}`)
    .join(', ');
  return side ? `${SIDE_LABELS[side]}: ${values}` : values;
}

export function TrendChart({ trend: { title, min, max, series } }: { trend: Trend }) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const times = series.flatMap(({ points }) => points.map((point) => point.timeMs));
  const startMs = Math.min(...times);
  const endMs = Math.max(...times);

  const plotRight = width - PADDING.right;
  const plotBottom = HEIGHT - PADDING.bottom;
  const getX = (timeMs: number) =>
    PADDING.left + ((timeMs - startMs) / (endMs - startMs || 1)) * (plotRight - PADDING.left);
  const getY = (value: number) =>
    plotBottom - ((value - min) / (max - min || 1)) * (plotBottom - PADDING.top);
  const { fontFamily, fontSize } = TYPE_SCALE.caption;
  const labelStyle = { fontFamily, fontSize, fill: palette.muted };

  function renderGridLine(value: number) {
    return (
      <G key={value}>
        <Line
          x1={PADDING.left}
          x2={plotRight}
          y1={getY(value)}
          y2={getY(value)}
          stroke={palette.line}
        />
        <SvgText x={PADDING.left - 10} y={getY(value) + 4} textAnchor="end" {...labelStyle}>
          {String(value)}
        </SvgText>
      </G>
    );
  }

  function renderSeries(line: TrendSeries) {
    const { color, isSolid } = getSeriesStyle(line);
    const positions = line.points.map(({ timeMs, value }) => ({ x: getX(timeMs), y: getY(value) }));
    return (
      <G key={line.side} stroke={palette[color]} strokeWidth={2}>
        <Polyline
          points={positions.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          strokeDasharray={isSolid ? undefined : '6 4'}
        />
        {positions.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={3.5}
            fill={isSolid ? palette[color] : palette.surface}
          />
        ))}
      </G>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}. ${series.map(describeSeries).join('. ')}`}
      style={{ height: HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {uniq([min, Math.round((min + max) / 2), max]).map(renderGridLine)}
          {series.map(renderSeries)}
          <SvgText x={PADDING.left} y={HEIGHT - 4} {...labelStyle}>
            {formatRecordDate(startMs)}
          </SvgText>
          <SvgText x={plotRight} y={HEIGHT - 4} textAnchor="end" {...labelStyle}>
            {formatRecordDate(endMs)}
          </SvgText>
        </Svg>
      )}
    </View>
  );
}
