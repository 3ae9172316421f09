import type { Scale } from '../content/scale';
import { formatTotal, getTotalRange, listAlerts, type ScaleScore } from '../scales/scoring';
import type { FieldsOf } from './fields';
import type { Side } from './labels';

export function buildScaleResult(
  scale: Scale,
  score: ScaleScore,
  side: Side | null,
): FieldsOf<'scaleResult'> {
  const { min, max } = getTotalRange(scale.items);
  return {
    scaleId: scale.id,
    scaleName: scale.name,
    date: new Date().toISOString(),
    side,
    answers: score.points,
    total: score.total,
    totalLabel: formatTotal(scale, score.total),
    minTotal: min,
    maxTotal: max,
    band: score.band,
    alerts: listAlerts(scale, score.optionIndexes),
  };
}
