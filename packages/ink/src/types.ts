export const PAGE_SIZE = { width: 1600, height: 2400 } as const;

/** A rectangle in page units. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export type StrokeTool = 'pen' | 'highlighter';

/** Numbers per sample in `Stroke.points`. */
export const POINT_STRIDE = 3;

export interface Stroke {
  id: string;
  tool: StrokeTool;
  /** `#RRGGBB` */
  color: string;
  width: number;
  /** x, y and pressure (0 to 1) of each sample in turn, in page units. */
  points: Float32Array;
}
