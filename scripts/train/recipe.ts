export const LINES_PER_FILE = 20_000;

/**
 * `widths` are the hidden layers, or for the layout its width and depth. A batch counts groups of strokes.
 */
export const RECIPE = {
  grouping: { lines: 60_000, widths: [96, 48], passes: 4, batch: 1024, rate: 0.004 },
  shapes: { lines: 360_000, widths: [640, 384], passes: 4, batch: 4096, rate: 0.005 },
  layout: { lines: 360_000, widths: [96, 4], passes: 4, batch: 3072, rate: 0.005 },
};

export type Network = keyof typeof RECIPE;
