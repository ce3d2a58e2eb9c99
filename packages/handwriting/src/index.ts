import { Reader } from './reader';

export { SAMPLES_PER_LABEL, samplesOf, type Ink, type SymbolSample } from './context/samples';
export { parseLatex } from './notation/parseLatex';
export { withSymbol, type Reading, type ReadSymbol } from './notation/reading';
export { toLatex } from './notation/toLatex';
export { MAX_LINE_STROKES, type LineReading, type Reader, type ReadingContext } from './reader';
export { finish } from '@whiteboard/ink';

/** The weights are most of this package's size, so they load on first use. Rejects if they do not. */
export async function loadReader(): Promise<Reader> {
  return new Reader((await import('../weights/weights')).weights);
}
