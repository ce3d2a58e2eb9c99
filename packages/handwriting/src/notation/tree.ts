/**
 * Where a symbol stands to its parent. `up` and `down` are a power and a subscript, the limits of a sum, the two
 * halves of a fraction when the parent is a bar, and a root's index.
 */
export const PLACES = ['next', 'up', 'down', 'inside'] as const;
export type Place = (typeof PLACES)[number];

export interface Term {
  label: string;
  /** A word space comes before it. */
  spaced?: boolean;
  up?: Row;
  down?: Row;
  inside?: Row;
}
export type Row = Term[];

/** The parent of a line's first symbol. */
export const NO_PARENT = -1;

export interface LinkedSymbol {
  label: string;
  spaced: boolean;
  parent: number;
  place: Place;
}

export function toRow(symbols: readonly LinkedSymbol[]): Row {
  const children = new Map(symbols.map(({ parent, place }, index) => [`${parent} ${place}`, index]));
  const rowAt = (parent: number, place: Place): Row | undefined => {
    const row: Row = [];
    for (let at = children.get(`${parent} ${place}`); at !== undefined; at = children.get(`${at} next`)) {
      const { label, spaced } = symbols[at]!;
      row.push({ label, spaced, up: rowAt(at, 'up'), down: rowAt(at, 'down'), inside: rowAt(at, 'inside') });
    }
    return row.length > 0 ? row : undefined;
  };
  return rowAt(NO_PARENT, 'next') ?? [];
}

export const rowsUnder = ({ up, down, inside }: Term): Row[] => [up, down, inside].filter((row) => !!row);

export const termsOf = (row: Row): Term[] =>
  row.flatMap((term) => [term, ...rowsUnder(term).flatMap(termsOf)]);

export const isFraction = ({ label, up, down }: Term): boolean => label === '-' && !!up && !!down;
