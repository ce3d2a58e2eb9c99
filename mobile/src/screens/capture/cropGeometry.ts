import { clamp } from '@whiteboard/ink';

export interface Size {
  width: number;
  height: number;
}

/** The part of a picture to keep. Each edge is a fraction of the picture's width or height. */
export interface Frame {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Crop {
  /** Clockwise quarter turns, from 0 to 3. The frame lies on the turned picture. */
  turns: number;
  frame: Frame;
}

export const CORNERS = {
  topLeft: ['left', 'top'],
  topRight: ['right', 'top'],
  bottomLeft: ['left', 'bottom'],
  bottomRight: ['right', 'bottom'],
} as const;
export type Corner = keyof typeof CORNERS;
/** What is dragged: a corner, or the frame as a whole. */
export type Grip = Corner | 'whole';

export const UNCROPPED: Crop = { turns: 0, frame: { left: 0, top: 0, right: 1, bottom: 1 } };
const SMALLEST = 0.04;

export function dragFrame(frame: Frame, grip: Grip, dx: number, dy: number): Frame {
  const { left, top, right, bottom } = frame;
  if (grip === 'whole') {
    const x = clamp(dx, -left, 1 - right);
    const y = clamp(dy, -top, 1 - bottom);
    return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
  }
  const moved: Frame = {
    left: clamp(left + dx, 0, right - SMALLEST),
    top: clamp(top + dy, 0, bottom - SMALLEST),
    right: clamp(right + dx, left + SMALLEST, 1),
    bottom: clamp(bottom + dy, top + SMALLEST, 1),
  };
  const [side, end] = CORNERS[grip];
  return { ...frame, [side]: moved[side], [end]: moved[end] };
}

/** The frame turns with the picture, and so keeps the same part of it. */
export function turnCrop({ turns, frame: { left, top, right, bottom } }: Crop, clockwise: boolean): Crop {
  return clockwise
    ? { turns: (turns + 1) % 4, frame: { left: 1 - bottom, top: left, right: 1 - top, bottom: right } }
    : { turns: (turns + 3) % 4, frame: { left: top, top: 1 - right, right: bottom, bottom: 1 - left } };
}

export function turnedSize({ width, height }: Size, turns: number): Size {
  return turns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Whole pixels that lie inside the turned picture. */
export function pixelsOf(picture: Size, { turns, frame }: Crop): Size & { originX: number; originY: number } {
  const { width, height } = turnedSize(picture, turns);
  const originX = clamp(Math.round(frame.left * width), 0, width - 1);
  const originY = clamp(Math.round(frame.top * height), 0, height - 1);
  return {
    originX,
    originY,
    width: clamp(Math.round(frame.right * width), originX + 1, width) - originX,
    height: clamp(Math.round(frame.bottom * height), originY + 1, height) - originY,
  };
}

/** Scaled down, if need be, until its longer side is `side` pixels. */
export function shrunkTo({ width, height }: Size, side: number): Size {
  const scale = Math.min(1, side / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
