import { groupBy, sortBy } from 'es-toolkit/array';
import type { PatientChart } from './chart';
import { PAIN_RANGE, type FieldsOf } from './fields';
import { SIDES, type Side } from './labels';

export interface TrendPoint {
  timeMs: number;
  value: number;
  label: string;
}

export interface TrendSeries {
  side: Side | null;
  /** Oldest first, and never empty. */
  points: TrendPoint[];
}

export interface Trend {
  id: string;
  title: string;
  min: number;
  max: number;
  series: TrendSeries[];
}

function buildPainTrend(sessions: FieldsOf<'session'>[]): Trend {
  const points = sessions.flatMap(({ date, pain }) =>
    pain === null ? [] : { timeMs: Date.parse(date), value: pain, label: String(pain) },
  );
  return {
    id: 'pain',
    title: 'Pain per session',
    ...PAIN_RANGE,
    series: [{ side: null, points: sortBy(points, ['timeMs']) }],
  };
}

function buildScaleTrend(scaleId: string, results: FieldsOf<'scaleResult'>[]): Trend {
  const series = [null, ...SIDES].map((side) => {
    const points = results
      .filter((result) => result.side === side)
      .map(({ date, total, totalLabel }) => ({
        timeMs: Date.parse(date),
        value: total,
        label: totalLabel,
      }));
    return { side, points: sortBy(points, ['timeMs']) };
  });
  return {
    id: `scale/${scaleId}`,
    title: results[0]?.scaleName ?? scaleId,
    min: Math.min(...results.map((result) => result.minTotal)),
    max: Math.max(...results.map((result) => result.maxTotal)),
    series: series.filter(({ points }) => points.length > 0),
  };
}

/** Returns a trend for pain and for each scale, once it was measured twice on one side. */
export function listTrends({
  sessions,
  scaleResults,
}: Pick<PatientChart, 'sessions' | 'scaleResults'>): Trend[] {
  const resultsByScale = groupBy(
    scaleResults.map((result) => result.fields),
    (result) => result.scaleId,
  );
  const trends = [
    buildPainTrend(sessions.map((session) => session.fields)),
    ...Object.entries(resultsByScale).map(([scaleId, results]) =>
      buildScaleTrend(scaleId, results),
    ),
  ];
  return trends.filter(({ series }) => series.some(({ points }) => points.length > 1));
}
