import type { Context } from '../../context/context';
import { Formulas, type Lookup } from '../../context/formulas';
import { sum } from '../../expr/build';
import { node, num, substitute, symbol, type Expr } from '../../expr/tree';
import { solveAll } from '../../numeric/solveAll';
import { equation } from '../../read/statement';
import { expandedBy, lettersOf } from '../core/equations';
import { equationsOf } from '../core/givens';
import type { Model } from '../core/model';
import { quantityModel } from '../core/quantities';

/** Whether an event holds, given which of the two events do. Undefined if it is not made of them. */
function happens(words: string[], truths: Readonly<Record<string, boolean>>): boolean | undefined {
  const operand = (): boolean | undefined => {
    const word = words.shift() ?? '';
    let value = word === '(' ? happens(words, truths) : truths[word];
    if (word === '\\text{not}') value = ((inner) => (inner === undefined ? undefined : !inner))(operand());
    while (words[0] === "'" && words.shift()) value = value === undefined ? undefined : !value;
    return value;
  };
  let value = operand();
  for (let word = words.shift(); word && word !== ')'; word = words.shift()) {
    const next = operand();
    if (value === undefined || next === undefined || !/^\\c[au]p$/.test(word)) return undefined;
    value = word === '\\cap' ? value && next : value || next;
  }
  return value;
}

/** Two events split the outcomes four ways, and every probability is made of those four. */
export function twoEvents(context: Context): Model | undefined {
  const stated = equationsOf(context);
  const names = lettersOf(stated).filter((name) => name.startsWith('P('));
  const [a, b, more] = [...new Set(names.flatMap((name) => name.slice(2).match(/\b[A-Z]\b/g) ?? []))];
  if (!a || !b || more) return undefined;
  const cells = [0, 1, 2, 3].map((at) => ({
    truths: { [a]: at < 2, [b]: at % 2 === 0 },
    chance: symbol(`p_${at}`),
  }));
  const chanceOf = (...events: string[]): Expr | undefined => {
    const truths = cells.map((cell) => events.map((event) => happens(event.trim().split(' '), cell.truths)));
    return truths.flat().includes(undefined)
      ? undefined
      : sum(cells.filter((_, at) => truths[at]?.every(Boolean)).map(({ chance }) => chance));
  };
  const lookup: Lookup = (name) => {
    const [event, given] = /^P\((.*)\)$/.exec(name)?.[1]?.split('|') ?? [];
    const [both, below] = event && given ? [chanceOf(event, given), chanceOf(given)] : [];
    return both && below ? node('div', both, below) : event && !given ? chanceOf(event) : undefined;
  };
  const [ofA = num(0), ofB = num(0), both = num(0)] = [chanceOf(a), chanceOf(b), chanceOf(a, b)];
  const premises = context.prose.replace(
    /(?:are|whether|determine if|show that)\b(?! (?:two )?(?:independent|mutually))[^.?]*(?:\?|independent)/gi,
    '',
  );
  const equations = [
    ...expandedBy(new Formulas(undefined, [lookup]), stated),
    equation(sum(cells.map(({ chance }) => chance)), num(1)),
    ...(/(?<!not )independent/i.test(premises) ? [equation(both, node('mul', ofA, ofB))] : []),
    ...(/(?<!not )mutually exclusive/i.test(premises) ? [equation(both, num(0))] : []),
  ];
  const {
    cases: [only, other],
    complete,
  } = solveAll(equations);
  if (!complete || !only || other) return undefined;
  const known: Lookup = (name) => {
    const chance = lookup(name);
    return chance && substitute(chance, only);
  };
  const model = quantityModel(context, new Formulas(undefined, [known]), []);
  return /independent\?|whether|are they/i.test(context.ask) ? { ...model, targets: [] } : model;
}
