import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/cancel/CancelConfiguration.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import { SVG } from '@mathjax/src/js/output/svg.js';

/** A character of a formula. Its middle is at `x` and `y`, which run from 0 to 1 across the formula. */
export interface Glyph {
  character: string;
  x: number;
  y: number;
  /** Below 1 in a power or a subscript. */
  size: number;
}

/** A formula as SVG, with its size in ems. `ascent` is the part of its height above the baseline. */
export interface Drawing {
  svg: string;
  width: number;
  height: number;
  ascent: number;
  /** One for each path of the SVG, in order. */
  glyphs: Glyph[];
}

/** Gives undefined for LaTeX that is broken, or too large to draw. */
export type Typeset = (latex: string, display: boolean) => Drawing | undefined;

const UNITS_PER_EM = 1000;
/** Android draws an SVG into one bitmap, so its size must have a limit. */
const LARGEST = { characters: 2000, width: 120, height: 40 };
/** Of a typical glyph, in ems. */
const GLYPH_MIDDLE = { x: 0.28, y: 0.28 };
const CACHE_SIZE = 500;
/** Commands that set attributes such as href, outlive their formula, or repeat without bound. */
const REFUSED =
  /\\(?:mmlToken|DeclareMathOperator|newcolumntype|(?:eq)?ref)|(?:\*|alignat\*?\}|alignedat\})\s*\{\s*\d{3}/;

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);

const converter = mathjax.document('', {
  InputJax: new TeX({
    packages: ['base', 'ams', 'cancel'],
    formatError: (_input: unknown, error: unknown) => {
      throw error;
    },
  }),
  OutputJax: new SVG({ fontCache: 'none', linebreaks: { inline: false } }),
});

/** In ems, upwards from the baseline. MathJax places a glyph by a translation and then a scale. */
function glyphsIn(node: LiteElement, outer: Omit<Glyph, 'character'>): Glyph[] {
  const transform = String(adaptor.getAttribute(node, 'transform') ?? '');
  const [, dx = 0, dy = 0] = /translate\(([-\d.]+)[, ]*([-\d.]+)?/.exec(transform) ?? [];
  const x = outer.x + (outer.size * Number(dx)) / UNITS_PER_EM;
  const y = outer.y + (outer.size * Number(dy)) / UNITS_PER_EM;
  const size = outer.size * Number(/scale\(([\d.]+)\)/.exec(transform)?.[1] ?? 1);
  if (node.kind !== 'path') {
    const elements = node.children.filter((child): child is LiteElement => 'children' in child);
    return elements.flatMap((child) => glyphsIn(child, { x, y, size }));
  }
  const code = parseInt(String(adaptor.getAttribute(node, 'data-c')), 16) || 0;
  const character = String.fromCodePoint(code).normalize('NFKC');
  return [{ character, x: x + size * GLYPH_MIDDLE.x, y: y + size * GLYPH_MIDDLE.y, size }];
}

function draw(latex: string, display: boolean): Drawing | undefined {
  if (latex.length > LARGEST.characters || REFUSED.test(latex)) return undefined;
  const prepared = latex
    // A numbered equation asks for the width of a page, which a picture does not have.
    .replace(/\\tag\*?\{([^{}]*)\}/g, '\\qquad\\text{($1)}')
    .replace(/\\label\{[^{}]*\}/g, '')
    // TeX would put a space after a thousands comma.
    .replace(/(\d),(?=\d{3}(?!\d))(?![^{}]* [^{}]*\})/g, '$1{,}');
  const root = adaptor.firstChild(converter.convert(prepared, { display }) as LiteElement) as LiteElement;
  const viewBox = String(adaptor.getAttribute(root, 'viewBox'));
  const [left = 0, top = 0, width = 0, height = 0] = viewBox
    .split(' ')
    .map((units) => Number(units) / UNITS_PER_EM);
  if (!(width > 0 && width <= LARGEST.width && height > 0 && height <= LARGEST.height)) return undefined;
  const glyphs = glyphsIn(root, { x: 0, y: 0, size: 1 }).map((glyph) => ({
    ...glyph,
    x: (glyph.x - left) / width,
    y: (-glyph.y - top) / height,
  }));
  const shapes = adaptor
    .serializeXML(adaptor.firstChild(root) as LiteElement)
    .replace(/ (?:data-[\w-]+|class|style|id)="[^"]*"/g, '')
    // An array's rules get their width from MathJax's style sheet, which is not here.
    .replace(/<line (?![^>]*stroke-width)/g, '<line stroke-width="60" ');
  return {
    svg: `<svg viewBox="${viewBox}">${shapes}</svg>`,
    width,
    height,
    ascent: Math.max(0, -top),
    glyphs,
  };
}

const cache = new Map<string, Drawing | undefined>();

export const typeset: Typeset = (latex, display) => {
  const key = `${Number(display)}${latex}`;
  if (!cache.has(key)) {
    if (cache.size >= CACHE_SIZE) cache.clear();
    try {
      cache.set(key, draw(latex, display));
    } catch {
      cache.set(key, undefined);
    }
  }
  return cache.get(key);
};
