import type { Features } from '../geometry/features';
import { Dense, type StoredNetwork } from './dense';
import { addTo, logSoftmax, normalise } from './vectors';

export interface LayoutInput {
  /** For each group, the log-probabilities of its shape. */
  shapes: readonly number[][];
  places: readonly Features[];
  pair: (group: number, other: number) => Features;
}

/** What the whole line says of one group. All are unnormalised log-odds. */
export interface InContext {
  labels: number[];
  whole: number;
  spaced: number;
  first: number;
  kinds: number[];
}

export interface LayoutOutput {
  groups: InContext[];
  /** A score for each place in which `child` may stand to `parent`. */
  link: (child: number, parent: number) => number[];
}

// The first three are also in scripts/train/fit.py.
const HEADS = 4;
const SHAPE_FLOOR = -12;
const FAINT_SHAPE = 0.03;
const FAINT_ATTENTION = 0.004;

interface Block {
  project: Dense;
  merge: Dense;
  widen: Dense;
  narrow: Dense;
}

/**
 * A small transformer over a line's groups of strokes. Attention sees how each pair of groups lies, so the network
 * settles shapes that look alike from their size and company, and says which symbol each one hangs from.
 */
export class LayoutNetwork {
  private readonly layers: Record<string, Dense>;
  private readonly blocks: Block[] = [];

  constructor(stored: StoredNetwork) {
    const layers = Object.fromEntries(
      Object.entries(stored).map(([name, layer]) => [name, new Dense(layer)]),
    );
    this.layers = layers;
    for (let at = 0; layers[`project.${at}`]; at++) {
      const [project, merge, widen, narrow] = ['project', 'merge', 'widen', 'narrow'].map(
        (name) => layers[`${name}.${at}`]!,
      );
      this.blocks.push({ project: project!, merge: merge!, widen: widen!, narrow: narrow! });
    }
  }

  *run({ shapes, places, pair }: LayoutInput): Generator<void, LayoutOutput> {
    const { layers } = this;
    const states: number[][] = [];
    const edges: number[][][] = [];
    const leanings: number[][][] = [];
    for (const [group, shape] of shapes.entries()) {
      const evidence = shape.map((score) => Math.max(0, Math.exp(score / 2) - FAINT_SHAPE));
      states.push(addTo(layers.shape!.apply(evidence), layers.place!.apply(places[group]!)));
      edges.push([]);
      leanings.push([]);
      for (let other = 0; other < shapes.length; other++) {
        const edge = layers.pair!.apply(pair(group, other), 0);
        edges[group]!.push(edge);
        leanings[group]!.push(layers.lean!.apply(edge));
        if (other % 16 === 0) yield;
      }
    }

    for (const [depth, { project, merge, widen, narrow }] of this.blocks.entries()) {
      const projected: number[][] = [];
      for (const state of states) {
        projected.push(project.apply(normalise(state)));
        yield;
      }
      for (const [group, state] of states.entries()) {
        const gathered = attend(projected[group]!, projected, edges[group]!, leanings[group]!, depth * HEADS);
        yield;
        addTo(state, merge.apply(gathered));
        addTo(state, narrow.apply(widen.apply(normalise(state), 0)));
        yield;
      }
    }

    const groups: InContext[] = [];
    const asChild: number[][] = [];
    const asParent: number[][] = [];
    for (const [group, shape] of shapes.entries()) {
      const state = normalise(states[group]!);
      const labels = layers
        .label!.apply(state)
        .map((score, label) => score + Math.max(SHAPE_FLOOR, shape[label]!));
      const facts = layers.facts!.apply(state);
      groups.push({
        labels,
        whole: facts[0]!,
        spaced: facts[1]!,
        first: facts[2]!,
        kinds: logSoftmax(facts.slice(3)),
      });
      asChild.push(layers.child!.apply(state));
      asParent.push(layers.parent!.apply(state));
      yield;
    }
    const links = shapes.map((): number[][] => []);
    const scoreLink = (child: number, parent: number): number[] => {
      const hidden = layers.between!.apply(edges[child]![parent]!);
      const [own, theirs] = [asChild[child]!, asParent[parent]!];
      for (let i = 0; i < hidden.length; i++) {
        const sum = hidden[i]! + own[i]! + theirs[i]!;
        hidden[i] = sum > 0 ? sum : 0;
      }
      return layers.link!.apply(hidden);
    };
    return { groups, link: (child, parent) => (links[child]![parent] ??= scoreLink(child, parent)) };
  }
}

/** Each head gathers the values of the groups that it attends to, and then how they lie. */
function attend(
  own: number[],
  projected: readonly number[][],
  edges: readonly number[][],
  leanings: readonly number[][],
  firstLeaning: number,
): number[] {
  const width = own.length / 3;
  const headWidth = width / HEADS;
  const edgeWidth = edges[0]!.length;
  const scale = 1 / Math.sqrt(headWidth);
  const gathered = new Array<number>(width + HEADS * edgeWidth).fill(0);
  const scores = new Array<number>(projected.length);
  for (let head = 0; head < HEADS; head++) {
    const from = head * headWidth;
    const to = from + headWidth;
    for (let other = 0; other < projected.length; other++) {
      const theirs = projected[other]!;
      let match = 0;
      for (let i = from; i < to; i++) match += own[i]! * theirs[width + i]!;
      scores[other] = match * scale + leanings[other]![firstLeaning + head]!;
    }
    const shares = logSoftmax(scores);
    for (let other = 0; other < projected.length; other++) {
      const share = Math.exp(shares[other]!);
      if (share < FAINT_ATTENTION) continue;
      const theirs = projected[other]!;
      const edge = edges[other]!;
      for (let i = from; i < to; i++) gathered[i]! += share * theirs[2 * width + i]!;
      for (let i = 0, at = width + head * edgeWidth; i < edgeWidth; i++)
        gathered[at + i]! += share * edge[i]!;
    }
  }
  return gathered;
}
