import type { Board } from '@whiteboard/ink';
import type { Ref } from 'react';
import type { Presenter } from './pageRenderer';

export interface InkSurfaceHandle {
  present: Presenter;
}

/** Each platform's surface shows frames, sizes the board's camera, and feeds the board its input. */
export interface InkSurfaceProps {
  ref: Ref<InkSurfaceHandle>;
  board: Board;
  label: string;
  /** False while another screen is on top, which then owns the keyboard. */
  active: boolean;
}
