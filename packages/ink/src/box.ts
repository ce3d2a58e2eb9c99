import { PAGE_SIZE, type Box } from './types';

export interface Point {
  x: number;
  y: number;
}

export const PAGE_BOX: Box = { x: 0, y: 0, ...PAGE_SIZE };

export const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

export function boxBetween(a: Point, b: Point): Box {
  return {
    x: Math.min(a.x, b.x),
    y: Math.min(a.y, b.y),
    width: Math.abs(a.x - b.x),
    height: Math.abs(a.y - b.y),
  };
}

export function unionBoxes(a: Box, b: Box): Box {
  const x = Math.min(a.x, b.x);
  const y = Math.min(a.y, b.y);
  return {
    x,
    y,
    width: Math.max(a.x + a.width, b.x + b.width) - x,
    height: Math.max(a.y + a.height, b.y + b.height) - y,
  };
}

export function intersectBoxes(a: Box, b: Box): Box | undefined {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  const width = Math.min(a.x + a.width, b.x + b.width) - x;
  const height = Math.min(a.y + a.height, b.y + b.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : undefined;
}

export function inflateBox(box: Box, by: number): Box {
  return { x: box.x - by, y: box.y - by, width: box.width + 2 * by, height: box.height + 2 * by };
}

export function boxesOverlap(a: Box, b: Box): boolean {
  return a.x <= b.x + b.width && b.x <= a.x + a.width && a.y <= b.y + b.height && b.y <= a.y + a.height;
}

export function boxContains(box: Box, { x, y }: Point): boolean {
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

/** Fits the first view of a phone, which is 800 units across, and leaves room to work below. */
export const BACKGROUND_AREA: Box = { x: 40, y: 40, width: 720, height: 1000 };

/** Where a problem's image lies on its page. */
export function backgroundBox(imageWidth: number, imageHeight: number): Box {
  const scale = Math.min(BACKGROUND_AREA.width / imageWidth, BACKGROUND_AREA.height / imageHeight);
  return { ...BACKGROUND_AREA, width: imageWidth * scale, height: imageHeight * scale };
}
