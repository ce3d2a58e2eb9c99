import type { Box, Point, Stroke } from '@whiteboard/ink';
import type { OverlayPainter } from '../../canvas/pageRenderer';

export interface NotebookPage {
  id: string;
  revision: number;
  backgroundImagePath: string | null;
  strokeCount: number;
}

/** A page as it is at one moment. Later edits do not change it. */
export interface PageContent {
  id: string;
  revision: number;
  strokes: readonly Stroke[];
  backgroundImagePath: string | null;
}

/** A layer above the pen that is no part of the student's ink. */
export interface PageOverlay {
  /** Called on every frame, with the canvas in page units. */
  paint?: OverlayPainter;
  /** Returns true to take a tap, which then leaves no dot. A stylus that is writing never asks. */
  claimTap?: (point: Point, pointsPerUnit: number) => boolean;
}

export interface NotebookState {
  /** In order: a page's number is its index plus one. */
  pages: readonly NotebookPage[];
  currentPageId: string;
  pageStatus: 'loading' | 'ready' | 'failed';
  /** The box around the lasso's selection on the current page. */
  selection: Box | undefined;
  canUndo: boolean;
  canRedo: boolean;
  /** Rows of the current page that could not be read. */
  damagedStrokes: number;
  /** The student tried to write on a page that has no room for another stroke. */
  pageFull: boolean;
  saveStatus: 'saved' | 'unsaved' | 'failed';
  sidePanelOpen: boolean;
  overlay: PageOverlay | undefined;
}
