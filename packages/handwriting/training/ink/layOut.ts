import { boundsOfPaths, heightOf, middleX, middleY, widthOf, type Bounds } from '../../src/geometry/trace';
import { isLetters } from '../../src/notation/labels';
import { isFraction, NO_PARENT, type Place, type Row } from '../../src/notation/tree';
import { curveThrough, drawForm, fitInto, mapPoints, reversed, type Shape } from './distort';
import { RADICAL_TICKS } from './drawnForms';
import { isBracket, isDot, isSign, type Hand } from './hand';
import { joinLetters, writeJoined, type JoinedTerm } from './joinLetters';

export interface Glyph {
  label: string;
  spaced: boolean;
  shape: Shape;
  parent: Glyph | typeof NO_PARENT;
  place: Place;
}

/** Glyphs in the order of writing, on a base line at y = 0. `head` is the one that links to a parent. */
interface Block {
  glyphs: Glyph[];
  head: Glyph;
}

const boundsOf = ({ glyphs }: Block): Bounds => boundsOfPaths(glyphs.flatMap(({ shape }) => shape));

function move({ glyphs }: Block, dx: number, dy: number, scale = 1): void {
  for (const path of glyphs.flatMap(({ shape }) => shape)) {
    for (let i = 0; i < path.length; i += 2) {
      path[i] = path[i]! * scale + dx;
      path[i + 1] = path[i + 1]! * scale + dy;
    }
  }
}

function single({ label, spaced = false }: JoinedTerm, shape: Shape): Block {
  const head: Glyph = { label, spaced, shape, parent: NO_PARENT, place: 'next' };
  return { glyphs: [head], head };
}

const OPENERS = ['(', '[', '\\{'];
const CLOSERS = [')', ']', '\\}'];

/** Puts a row of maths on paper as one hand would. */
export class Layout {
  constructor(
    private readonly hand: Hand,
    private readonly isProse: boolean,
  ) {}

  row(row: Row, tightness = 1): Block {
    const { hand } = this;
    const { dice } = hand;
    const terms = joinLetters(hand, row, this.isProse);
    const blocks = terms.map((term) => this.body(term));
    this.growBrackets(terms, blocks);
    let [right, drift] = [0, 0];
    terms.forEach((term, at) => {
      const block = blocks[at]!;
      const before = terms[at - 1];
      const word = terms.slice(Math.max(0, at - 2), at + 1).map(({ label }) => label);
      const wordLeft = word.join('').endsWith('lim')
        ? -widthOf(boundsOf(block)) * (3 / term.label.length - 1)
        : undefined;
      const own = boundsOf(block);
      const isLim = wordLeft !== undefined && !!term.down;
      if (!isFraction(term) && term.label !== '\\sqrt')
        this.addScripts(term, block, isLim ? { ...own, left: wordLeft } : own, isLim);
      const bounds = boundsOf(block);
      const gap = before ? this.gapBetween(before, term) * tightness : 0;
      drift = 0.8 * drift + dice.normal(0.04 * hand.unrest);
      move(block, right + gap - (isLim ? own.left : bounds.left), drift);
      const overhang =
        !isFraction(term) && dice.chance(0.25) ? dice.between(0, 0.45) * (bounds.right - own.right) : 0;
      right = boundsOf(block).right - overhang;
      if (before) block.head.parent = blocks[at - 1]!.head;
    });
    return { glyphs: blocks.flatMap(({ glyphs }) => glyphs), head: blocks[0]!.head };
  }

  private gapBetween(before: JoinedTerm, term: JoinedTerm): number {
    const { dice, gap, signGap } = this.hand;
    if (term.spaced) return gap * dice.between(1, 2) + dice.between(isLetters(before.label) ? 0.25 : 0, 0.7);
    if (isDot(before.label) || isDot(term.label)) return (0.1 + 0.6 * gap) * dice.factor(0.5);
    const isClose = [isLetters, (label: string) => /\d/.test(label)].some(
      (is) => is(before.label) && is(term.label),
    );
    const usual =
      isSign(before.label) || isSign(term.label) || before.label === ','
        ? signGap
        : isClose
          ? 0.75 * gap
          : gap;
    return usual * dice.factor(0.4) + dice.normal(0.06) - 0.035;
  }

  private child(row: Row, parent: Glyph, place: Place, scale: number): Block {
    const block = this.row(row, scale < 0.8 ? 0.75 : 0.9);
    move(block, 0, 0, scale);
    Object.assign(block.head, { parent, place });
    return block;
  }

  private body(term: JoinedTerm): Block {
    if (isFraction(term)) return this.fraction(term);
    if (term.label === '\\sqrt') return this.radical(term);
    return single(term, term.letters ? writeJoined(this.hand, term.letters) : this.hand.write(term.label));
  }

  private growBrackets(terms: readonly JoinedTerm[], blocks: readonly Block[]): void {
    const { dice } = this.hand;
    const open: number[] = [];
    terms.forEach(({ label }, at) => {
      const closes = CLOSERS.includes(label) || (label === '|' && terms[open.at(-1) ?? -1]?.label === '|');
      if (!closes)
        return void (isBracket(label) && (label === '|' || OPENERS.includes(label)) && open.push(at));
      const from = open.pop();
      if (from === undefined || at - from < 2 || dice.chance(0.15)) return;
      const inner = boundsOf({
        ...blocks[from]!,
        glyphs: blocks.slice(from + 1, at).flatMap(({ glyphs }) => glyphs),
      });
      for (const { head } of [blocks[from]!, blocks[at]!]) {
        const own = boundsOfPaths(head.shape);
        if (heightOf(inner) < heightOf(own)) continue;
        const [top, bottom] = [inner.top - dice.between(-0.25, 0.3), inner.bottom + dice.between(-0.25, 0.3)];
        if (bottom - top < 0.7 || heightOf(own) === 0) continue;
        head.shape = fitInto(head.shape, {
          left: 0,
          right: widthOf(own) * Math.sqrt((bottom - top) / heightOf(own)),
          top,
          bottom,
        });
      }
    });
  }

  private bar(left: number, right: number, y: number): Shape {
    const { dice, unrest } = this.hand;
    const length = right - left;
    const [tilt, wobble] = [dice.normal(0.035 * unrest) * Math.min(length, 3), 0.012 * Math.min(length, 4)];
    const points = [0, 0.3, 0.65, 1].flatMap((share) => [
      left + share * length,
      y + tilt * (share - 0.5) + dice.normal(wobble),
    ]);
    return [curveThrough(points)];
  }

  private fraction(term: JoinedTerm): Block {
    const { dice, axis, unrest } = this.hand;
    const block = single(term, []);
    const scale = dice.between(0.7, 1.05);
    const [over, under] = [
      this.child(term.up!, block.head, 'up', scale),
      this.child(term.down!, block.head, 'down', scale),
    ];
    const [top, bottom] = [boundsOf(over), boundsOf(under)];
    const width = Math.max(widthOf(top), widthOf(bottom), 0.35);
    const y = -axis + dice.normal(0.1 * unrest);
    const shift = (bounds: Bounds): number =>
      -middleX(bounds) + dice.normal(0.07 + 0.16 * (width - widthOf(bounds)));
    const clearance = 0.18 * dice.factor(0.6);
    move(over, shift(top), y - top.bottom - clearance * dice.factor(0.4) + 0.03);
    move(under, shift(bottom), y - bottom.top + clearance * dice.factor(0.4) - 0.03);
    const reach = (): number => width / 2 + Math.max(-0.15 * width, 0.17 + dice.normal(0.2));
    block.head.shape = this.bar(-reach(), reach(), y);
    if (width > 2.5 && dice.chance(0.04)) {
      const cut = dice.between(-0.1, 0.3) * width;
      block.head.shape = [
        ...this.bar(-reach(), cut, y),
        ...this.bar(cut - dice.between(-0.05, 0.3), reach(), y),
      ];
    }
    const [bar, above, below] = [block.glyphs, over.glyphs, under.glyphs];
    block.glyphs = dice.weighted([
      [80, [...above, ...bar, ...below]],
      [15, [...bar, ...above, ...below]],
      [4, [...above, ...below, ...bar]],
      [1, [...bar, ...below, ...above]],
    ]);
    return block;
  }

  private radical(term: JoinedTerm): Block {
    const { dice } = this.hand;
    const block = single(term, []);
    const inside = this.child(term.inside!, block.head, 'inside', dice.between(0.8, 1));
    const held = boundsOf(inside);
    const top = Math.min(held.top, -0.6) - dice.between(0.08, 0.5);
    const bottom = held.bottom + dice.between(-0.2, 0.3);
    const right = held.left - dice.between(-0.05, 0.4);
    const left = right - dice.between(0.2, 0.85) * Math.max(1, (bottom - top) / 2);
    const tick = fitInto(drawForm(dice, dice.pick(RADICAL_TICKS)), { left, right, top, bottom })[0]!;
    const end = Math.max(
      right + 0.3,
      held.right + dice.normal(0.25) - (dice.chance(0.1) ? dice.between(0, 0.4) * widthOf(held) : 0),
    );
    const drawn = this.bar(tick.at(-2)!, end, 0);
    const roof = mapPoints(drawn, (x, y) => [x, y - drawn[0]![1]! + tick.at(-1)!])[0]!;
    if (dice.chance(0.2)) roof.push(end + dice.normal(0.05), roof.at(-1)! + dice.between(0.1, 0.45));
    block.head.shape = dice.weighted([
      [86, [[...tick, ...roof]]],
      [9, [tick, roof]],
      [4, [roof, tick]],
      [1, [reversed([...tick, ...roof])]],
    ]);
    block.glyphs = dice.chance(0.9) ? [block.head, ...inside.glyphs] : [...inside.glyphs, block.head];
    if (term.up) {
      const index = this.child(term.up, block.head, 'up', dice.between(0.4, 0.6));
      const bounds = boundsOf(index);
      move(
        index,
        left + dice.between(0.1, 0.5) * (right - left) - middleX(bounds),
        top + dice.between(0.1, 0.4) * (bottom - top) - bounds.bottom,
      );
      block.glyphs = dice.chance(0.5)
        ? [...index.glyphs, ...block.glyphs]
        : [...block.glyphs, ...index.glyphs];
    }
    return block;
  }

  private addScripts(term: JoinedTerm, block: Block, base: Bounds, isLim: boolean): void {
    const { dice, scriptSize, lift, drop, unrest, gap, xHeight } = this.hand;
    const isStacked = dice.chance(
      isLim ? 0.95 : term.label === '\\sum' ? 0.85 : term.label === '\\int' ? 0.25 : 0,
    );
    const isTall = heightOf(base) > 1.4 && !isLetters(term.label);
    for (const place of dice.chance(0.8) ? (['down', 'up'] as const) : (['up', 'down'] as const)) {
      const row = term[place];
      if (!row) continue;
      const script = this.child(
        row,
        block.head,
        place,
        scriptSize * dice.factor(0.12) * (row.some(isFraction) ? dice.between(0.7, 1) : 1),
      );
      const bounds = boundsOf(script);
      const height = Math.min(heightOf(bounds), 0.8);
      if (isStacked) {
        const clearance = dice.between(0, 0.45);
        const dy =
          place === 'up' ? base.top - clearance - bounds.bottom : base.bottom + clearance - bounds.top;
        move(script, middleX(base) - middleX(bounds) + dice.normal(0.25), dy);
      } else {
        const tuck =
          place === 'down' && /^(\\int|[FPTVYW])$/.test(term.label)
            ? dice.between(0, 0.55) * widthOf(base)
            : 0;
        const dx = base.right - bounds.left + 0.55 * gap * dice.factor(0.5) + dice.normal(0.08) - tuck;
        const shoulder = isTall ? base.top + 0.35 : Math.min(base.top + 0.1, -0.85 * xHeight);
        const foot = isTall ? base.bottom - 0.25 : Math.min(0.6 * base.bottom, 0.3);
        const raised = Math.min(shoulder - lift + dice.normal(0.11 * unrest), middleY(base) + 0.1);
        const lowered = foot + Math.max(0.15, drop + dice.normal(0.15 * unrest)) * height - height;
        move(script, dx, place === 'up' ? raised - bounds.bottom : lowered - bounds.top);
      }
      block.glyphs.push(...script.glyphs);
    }
  }
}
