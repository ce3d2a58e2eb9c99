import { clamp } from '@whiteboard/ink';
import { boundsOfPaths, heightOf, sizeOf, widthOf, type Path } from '../../src/geometry/trace';
import type { Dice } from '../random/dice';
import { fitInto, longestStroke, mapPoints, varyPen, warp, withTails, type Shape } from './distort';
import type { Library, Source } from './library';

const among = (labels: string): ((label: string) => boolean) => {
  const members = new Set(labels.split(' '));
  return (label) => members.has(label);
};
const isSmall = among(String.raw`a c e m n o r s u v w x z \alpha \epsilon \sigma \tau \omega \pi \infty`);
const descends = among(String.raw`g p q y \gamma \eta \mu \rho`);
const ascends = among(String.raw`b d h k l \delta \lambda \partial`);
export const isDot = among(String.raw`. \cdot`);
export const isBracket = among(String.raw`( ) [ ] \{ \} |`);
export const isSign = among(
  String.raw`+ - \times \div \pm = < > \leq \geq \neq \approx \rightarrow \Rightarrow \therefore`,
);
const isWide = among(String.raw`- = \approx \rightarrow \Rightarrow`);

/** One writer's habits. Lengths are in digit heights, with the base line at 0 and y downwards. */
export class Hand {
  readonly xHeight: number;
  readonly axis: number;
  readonly gap: number;
  readonly signGap: number;
  readonly scriptSize: number;
  readonly lift: number;
  readonly drop: number;
  /** How uneven the writing is, about 1. */
  readonly unrest: number;
  readonly joinsLetters: number;
  private readonly ascender: number;
  private readonly descender: number;
  private readonly signSize: number;
  private readonly bracketSize: number;
  private readonly breadth: number;
  /** Writes s, c and x as high as digits. */
  private readonly isTall: boolean;
  private readonly dotsItsIs: boolean;
  private readonly habits = new Map<
    string,
    { source: Source; size: number; breadth: number; hasTails: boolean }
  >();

  constructor(
    readonly dice: Dice,
    private readonly library: Library,
    readonly roughness: number,
  ) {
    this.xHeight = dice.between(0.5, 1);
    this.axis = dice.between(0.28, 0.52);
    this.gap = 0.2 * dice.factor(0.6);
    this.signGap = this.gap + 0.14 * dice.factor(0.7);
    this.scriptSize = dice.between(0.4, 0.82);
    this.lift = dice.between(-0.3, 0.25);
    this.drop = dice.between(0.2, 0.9);
    this.unrest = dice.between(0.45, 1.4) * roughness;
    this.joinsLetters = dice.chance(0.45) ? dice.between(0.3, 1) : 0;
    this.ascender = dice.between(0.95, 1.35);
    this.descender = dice.between(0.25, 0.75);
    this.signSize = dice.between(0.42, 0.95);
    this.bracketSize = dice.between(1.1, 1.8);
    this.breadth = dice.factor(0.16);
    this.isTall = dice.chance(0.12);
    this.dotsItsIs = dice.chance(0.9);
  }

  /** The top and bottom of a symbol. */
  private extent(label: string): [number, number] {
    const { dice, xHeight, axis, descender } = this;
    const about = (middle: number, height: number): [number, number] => [
      middle - height / 2,
      middle + height / 2,
    ];
    if (label === '\\pi') return [-dice.between(xHeight, 1.05), 0];
    if (label === 'z' && dice.chance(0.15)) return [-xHeight, descender];
    if (label === '0' && dice.chance(0.25)) return [-dice.between(xHeight, 1), 0];
    if (/^[scx]$/.test(label) && this.isTall) return [-1, 0];
    if (isSmall(label)) return [-xHeight, 0];
    if (descends(label))
      return dice.chance(label === 'y' ? 0.25 : 0.15)
        ? [-xHeight - descender * 0.6, descender * 0.3]
        : [-xHeight, descender];
    if (ascends(label)) return [-this.ascender, 0];
    if (isBracket(label) || label === '/') return about(-0.45, this.bracketSize);
    if (isSign(label)) return about(-axis, this.signSize * (/eq|pm|div/.test(label) ? 1.35 : 1));
    const special: Record<string, [number, number]> = {
      i: [-xHeight - 0.35, 0],
      j: [-xHeight - 0.35, descender],
      f: [-this.ascender, dice.chance(0.6) ? descender : 0],
      t: [-dice.between(0.85, this.ascender), 0],
      '\\beta': [-1, descender * 0.8],
      '\\phi': [-0.95, descender * 0.6],
      '\\int': about(-0.45, dice.between(1.5, 3.2)),
      '\\sum': about(-0.45, dice.between(1.1, 2.3)),
      '\\circ': about(-0.4, 0.55),
      '.': about(-0.04, 0.07),
      '\\cdot': about(-axis, 0.07),
      ',': about(0.08, dice.between(0.25, 0.65)),
      ':': [-xHeight, 0],
      ';': [-xHeight, 0.3],
      "'": about(-1.05, dice.between(0.25, 0.6)),
    };
    return special[label] ?? [/^\d$/.test(label) ? -1 : -dice.between(1, Math.max(1.1, this.ascender)), 0];
  }

  /** Of a few ways to write a letter, the one that runs best from left to right. */
  writeFlowing(letter: string): Shape {
    const tries = this.dice.times(1, 4, () => {
      this.habits.delete(letter);
      const shape = this.write(letter);
      const body = longestStroke(shape);
      const detour = body[0]! + boundsOfPaths(shape).right - body.at(-2)! + 0.2 * shape.length;
      return { shape, detour };
    });
    return tries.sort((a, b) => a.detour - b.detour)[0]!.shape;
  }

  /** A symbol at full size, from x = 0. */
  write(label: string): Shape {
    const shape = this.writeWhole(label);
    const isBody = (path: Path): boolean => sizeOf(boundsOfPaths([path])) > 0.3;
    return label === 'i' && !this.dotsItsIs && shape.some(isBody) ? shape.filter(isBody) : shape;
  }

  private writeWhole(label: string): Shape {
    const { dice, unrest } = this;
    let habit = this.habits.get(label);
    if (!habit) {
      habit = {
        source: this.library.source(dice, label),
        size: dice.factor((dice.chance(0.12) ? 0.25 : 0.1) * unrest),
        breadth: dice.factor(isSign(label) ? 0.22 : 0.16),
        hasTails: /^[a-z]$/.test(label) && dice.chance(0.1),
      };
      this.habits.set(label, habit);
    }
    const form = habit.hasTails ? withTails(dice, habit.source()) : habit.source();
    const shape = warp(dice, varyPen(dice, form), dice.between(0.4, 1.4) * this.roughness);
    const bounds = boundsOfPaths(shape);
    const [top, bottom] = this.extent(label);
    const middle = (top + bottom) / 2 + dice.normal(0.055 * unrest);
    const size = habit.size * dice.factor((dice.chance(0.1) ? 0.22 : 0.08) * unrest);
    const aspect = (widthOf(bounds) + 1e-3) / (heightOf(bounds) + 1e-3);

    if (isDot(label)) {
      const scale = dice.between(0, 0.16) / (sizeOf(bounds) || 1);
      return mapPoints(shape.slice(0, 1), (x, y) => [
        (x - bounds.left) * scale,
        middle + (y - bounds.top) * scale,
      ]);
    }
    let height = (bottom - top) * size;
    let width = height * aspect * this.breadth * habit.breadth * dice.factor(0.08);
    if (isWide(label)) {
      width =
        this.signSize * size * habit.breadth * (label.endsWith('arrow') ? dice.between(1.2, 2.2) : 1.05);
      height = Math.min(width / aspect, width * (label === '-' ? 0.22 : 1.1)) * dice.factor(0.12);
    } else if (isBracket(label)) width = Math.min(width, 0.75);
    else width = clamp(width, 0, label === '\\infty' || /^[mwMW]$/.test(label) ? 2.4 * height : 1.6 * height);
    return fitInto(shape, { left: 0, right: width, top: middle - height / 2, bottom: middle + height / 2 });
  }
}
