import { toLatex } from './toLatex';
import { toRow, type LinkedSymbol } from './tree';

export interface ReadSymbol extends LinkedSymbol {
  /** Positions among the strokes that were read. */
  strokes: number[];
  /** What else it may be, likeliest first. */
  rivals: string[];
}

export interface Reading {
  latex: string;
  symbols: ReadSymbol[];
}

/** The reading with one symbol changed, as when the student taps a rival. */
export function withSymbol(reading: Reading, index: number, label: string): Reading {
  const symbols = reading.symbols.map((symbol, at) =>
    at === index
      ? { ...symbol, label, rivals: [symbol.label, ...symbol.rivals].filter((rival) => rival !== label) }
      : symbol,
  );
  return { latex: toLatex(toRow(symbols)), symbols };
}
