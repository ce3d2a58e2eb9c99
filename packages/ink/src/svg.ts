import { backgroundBox } from './box';
import { strokeOutline, VERB } from './outline';
import { HIGHLIGHTER_OPACITY, inPaintOrder } from './stroke';
import { PAGE_SIZE, type Stroke } from './types';

export interface SvgPage {
  strokes: readonly Stroke[];
  /** The problem's image: its address, and its size in pixels. */
  background?: { href: string; width: number; height: number };
}

const LETTERS: Record<number, string> = {
  [VERB.move]: 'M',
  [VERB.line]: 'L',
  [VERB.quad]: 'Q',
  [VERB.close]: 'Z',
};

const short = (value: number) => Math.round(value * 100) / 100;
const escapeAttribute = (text: string) => text.replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

function pathElement(stroke: Stroke): string {
  const data = strokeOutline(stroke)
    .map(([verb, ...coordinates]) => LETTERS[verb!] + coordinates.map(short).join(' '))
    .join('');
  const opacity = stroke.tool === 'highlighter' ? ` fill-opacity="${HIGHLIGHTER_OPACITY}"` : '';
  return `<path fill="${escapeAttribute(stroke.color)}"${opacity} d="${data}"/>`;
}

function imageElement(image: NonNullable<SvgPage['background']>): string {
  const { x, y, width, height } = backgroundBox(image.width, image.height);
  return `<image href="${escapeAttribute(image.href)}" x="${x}" y="${y}" width="${short(width)}" height="${short(height)}"/>`;
}

/** A page as a standalone SVG document, with the same outlines that the screen shows. */
export function pageToSvg({ strokes, background }: SvgPage): string {
  const { width, height } = PAGE_SIZE;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">`,
    `<rect width="${width}" height="${height}" fill="#FFFFFF"/>`,
    ...(background ? [imageElement(background)] : []),
    ...inPaintOrder(strokes).map(pathElement),
    '</svg>\n',
  ].join('\n');
}
