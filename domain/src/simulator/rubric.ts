export const MAX_POINTS = { keyAreas: 45, screening: 35, breadth: 20 };

/** The number of history areas beyond the key ones that earns all of `MAX_POINTS.breadth`. */
export const BREADTH_AREA_COUNT = 12;

/** The highest score for an interview that missed a red flag that the patient has. */
export const MISSED_RED_FLAG_SCORE_CAP = 60;

export function getScoreLabel(score: number): string {
  if (score >= 85) return 'A thorough history';
  if (score > MISSED_RED_FLAG_SCORE_CAP) return 'A sound history, with gaps';
  return score >= 40 ? 'Important gaps remain' : 'Much more to ask';
}
