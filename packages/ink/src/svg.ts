import { backgroundBox } from './box';
import { HIGHLIGHTER_OPACITY, inPaintOrder, nibRadius, STEPS_PER_UNIT } from './stroke';
import { PAGE_SIZE, POINT_STRIDE, type Stroke } from './types';

export interface SvgPage {
  strokes: readonly Stroke[];
  /** The problem's image: its address, and its size in pixels. */
  background?: { href: string; width: number; height: number };
}

const short = (value: number) => Math.round(value * 100) / 100;
const escapeAttribute = (text: string) => text.replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** A centre line at the stroke's mean width: a tenth of the size of its outline, in whole steps of the grid. */
function pathElement(stroke: Stroke): string {
  const { points } = stroke;
  let [x, y, pressure] = [0, 0, 0];
  let steps = '';
  for (let i = 0; i < points.length; i += POINT_STRIDE) {
    const nextX = Math.round(points[i]! * STEPS_PER_UNIT);
    const nextY = Math.round(points[i + 1]! * STEPS_PER_UNIT);
    steps += ` ${nextX - x} ${nextY - y}`;
    x = nextX;
    y = nextY;
    pressure += points[i + 2]!;
  }
  const width = Math.round(2 * STEPS_PER_UNIT * nibRadius(stroke, (pressure * POINT_STRIDE) / points.length));
  const opacity = stroke.tool === 'highlighter' ? ` stroke-opacity="${HIGHLIGHTER_OPACITY}"` : '';
  // The last step gives a dot a length, without which some viewers draw nothing.
  return `<path stroke="${escapeAttribute(stroke.color)}" stroke-width="${width}"${opacity} d="m${steps}h.1"/>`;
}

function imageElement(image: NonNullable<SvgPage['background']>): string {
  const { x, y, width, height } = backgroundBox(image.width, image.height);
  return `<image xlink:href="${escapeAttribute(image.href)}" x="${x}" y="${y}" width="${short(width)}" height="${short(height)}"/>`;
}

/** A page as a standalone SVG document. */
export function pageToSvg({ strokes, background }: SvgPage): string {
  const { width, height } = PAGE_SIZE;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">`,
    `<rect width="${width}" height="${height}" fill="#FFFFFF"/>`,
    ...(background ? [imageElement(background)] : []),
    `<g transform="scale(${1 / STEPS_PER_UNIT})" fill="none" stroke-linecap="round" stroke-linejoin="round">`,
    ...inPaintOrder(strokes).map(pathElement),
    '</g>',
    '</svg>\n',
  ].join('\n');
}
