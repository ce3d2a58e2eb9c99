import type * as maths from '@whiteboard/maths';

export type Maths = typeof maths;
export type MathsFunction = {
  [Name in keyof Maths]: Maths[Name] extends (...args: never) => unknown ? Name : never;
}[keyof Maths];

/** Runs the functions of @whiteboard/maths, wherever the host likes. */
export interface Calculator {
  /** Gives undefined when the call passes a limit or crashes: to the caller, that is maths left undecided. */
  call<Name extends MathsFunction>(
    name: Name,
    ...args: Parameters<Maths[Name]>
  ): Promise<ReturnType<Maths[Name]> | undefined>;
}
