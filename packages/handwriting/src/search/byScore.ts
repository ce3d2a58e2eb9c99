/** Sorts the best first. */
export const byScore = (a: { score: number }, b: { score: number }): number => b.score - a.score;
