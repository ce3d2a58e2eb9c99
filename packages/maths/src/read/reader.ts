import type { Expr, FunctionName } from '../expr/tree';
import type { Notation } from './notation';
import type { Choose, Token } from './tokens';

export interface Reader {
  notation: Notation;
  choose: Choose;
  /** Which half of ± is being read. */
  sign: 1 | -1;
  read(tokens: readonly Token[]): Expr;
}

/** A function or d/dx, which applies to what follows it. */
export type Prefix =
  | { prefix: FunctionName | 'exp' | 'cis' | 'det' | 'adj' | 'arg' | 're' | 'im'; power?: Expr }
  | { prefix: 'log'; base?: Expr; power?: Expr }
  | { prefix: 'derivative'; variable: string; order: number; power?: undefined };
export type Atom = Prefix | { prefix?: undefined; expr: Expr; bracketed?: boolean };

/** The tokens that are still to be read, which each reader consumes from the front. */
export type Rest = Token[];

export const takeIf = (rest: Rest, text: string): boolean => rest[0]?.text === text && Boolean(rest.shift());
