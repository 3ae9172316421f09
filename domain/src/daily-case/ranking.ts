export interface Standing {
  /** Users with equal scores share a position. */
  position: number;
  score: number;
  streak: number;
}

export interface RankingEntry extends Standing {
  displayName: string;
  isMe: boolean;
}

export interface Ranking {
  /** At most 100 entries, each with a score above 0. */
  top: RankingEntry[];
  me: Standing;
}
