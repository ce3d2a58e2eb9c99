import type { Pen, Spot } from './pen.fixture';
import type { Random } from './random.fixture';
import type { Path } from './working.fixture';

export interface Drafting {
  pen: Pen;
  random: Random;
  /** Writes a label with its middle at a spot, or beside it in the direction given. */
  label(text: string, at: Spot, towards?: Spot): Path[];
}

function freeBody({ pen, random, label }: Drafting): Path[] {
  const half = random.pick([0.1, 0.9, 1.2, 1.6]);
  const body =
    half < 0.5 ? [pen.ring([0, 0], half)] : [...pen.box(-half, -half, half, half), ...label('m', [0, 0])];
  const ways: Spot[] = [
    [0, -1],
    [0, 1],
    random.pick<Spot>([
      [1, 0],
      [0.8, -0.6],
    ]),
    [-1, 0],
  ];
  const forces = ways.slice(0, random.whole(half < 0.5 ? 3 : 2, 4)).map(([x, y]) => {
    const reach = half + random.between(2, 3.5);
    const name = label(random.pick(['T', '5m', '12', 'y']), [x * reach, y * reach], [x, y]);
    return [pen.arrow([x * half, y * half], [x * reach, y * reach]), name];
  });
  const labelsLast = random.chance(0.5);
  return [
    ...body,
    ...(labelsLast ? [0, 1].flatMap((part) => forces.flatMap((force) => force[part]!)) : forces.flat(2)),
  ];
}

function triangle({ pen, random, label }: Drafting): Path[] {
  const [base, height] = [random.between(4, 9), random.between(3, 6)];
  const apex = random.pick([0, base / 2, base]);
  return [
    ...pen.polygon([0, 0], [base, 0], [apex, -height]),
    ...(apex === 0 ? [pen.through([0, -0.5], [0.5, -0.5], [0.5, 0])] : []),
    ...label('12', [base / 2, 0], [0, 1]),
    ...label('5', [apex / 2 - 0.2, -height / 2], [-1, -0.3]),
    ...label('x+1', [(apex + base) / 2 + 0.3, -height / 2], [1, -0.3]),
  ];
}

function graph({ pen, random, label }: Drafting): Path[] {
  const [right, top, back] = [random.between(5, 9), -random.between(4, 7), random.pick([0, 2.5])];
  const shape = random.pick([
    (t: number) => t * t,
    (t: number) => t,
    (t: number) => 0.5 + 0.4 * Math.sin(7 * t),
  ]);
  const ticks = [1, 2].flatMap((n) => [
    pen.through([1.8 * n, -0.2], [1.8 * n, 0.2]),
    ...label(String(n), [1.8 * n, 0.2], [0, 1]),
  ]);
  return [
    ...pen.arrow([0, back], [0, top]),
    ...pen.arrow([-back, 0], [right, 0]),
    ...label('x', [right, 0], [1, 0]),
    ...label('y', [0, top], [-1, 0]),
    ...(random.chance(0.5) ? ticks : []),
    pen.curve(14, (t) => [0.9 * right * t, 0.9 * top * shape(t)]),
  ];
}

function circuit({ pen, random, label }: Drafting): Path[] {
  const [width, height] = [random.between(6, 10), random.between(4, 6)];
  const [x, y] = [width / 2, height / 2];
  return [
    pen.through([-0.7, y - 0.2], [0.7, y - 0.2]),
    pen.through([-0.35, y + 0.2], [0.35, y + 0.2]),
    pen.through([0, y - 0.2], [0, 0], [x - 1, 0]),
    ...(random.chance(0.5) ? [pen.zigzag(x - 1, -0.3, x + 1, 0.3, 7)] : pen.box(x - 1, -0.35, x + 1, 0.35)),
    pen.through([x + 1, 0], [width, 0], [width, y - 0.6]),
    pen.ring([width, y], 0.6),
    pen.through([width, y + 0.6], [width, height], [0, height], [0, y + 0.2]),
    ...label('12', [-0.7, y], [-1, 0]),
    ...label('50', [x, -0.35], [0, -1]),
  ];
}

function numberLine({ pen, random, label }: Drafting): Path[] {
  const names = ['-2', '-1', '0', '1', '2'].slice(random.whole(0, 2));
  const step = random.between(1.8, 2.8);
  const end = step * names.length;
  const ticks = names.map((_, at) => pen.through([(at + 0.5) * step, -0.3], [(at + 0.5) * step, 0.3]));
  const line = random.chance(0.5) ? pen.arrow([0, 0], [end, 0]) : [pen.through([0, 0], [end, 0])];
  return [...line, ...ticks, ...names.flatMap((name, at) => label(name, [(at + 0.5) * step, 0.3], [0, 1]))];
}

export const FIGURES = { 'free body': freeBody, triangle, graph, circuit, 'number line': numberLine };
