import type { Font } from './glyphs';

/** Text in one font on one baseline. Coordinates are points, with y upwards and the page's text upright. */
export interface Run {
  text: string;
  left: number;
  right: number;
  y: number;
  size: number;
  font: Font;
}

/** A short horizontal bar, as over a root or in a fraction. */
export interface Bar {
  left: number;
  right: number;
  y: number;
}

export interface PageContent {
  runs: Run[];
  bars: Bar[];
  top: number;
  bottom: number;
  /** Whether pictures cover most of the page. */
  pictured: boolean;
  landscape: boolean;
}
