import { isComma, isLetter, isWords, spell, type Token } from './tokens';

export type AngleUnit = 'degrees' | 'radians';

/** What the words of a problem say about its notation. */
export interface Setting {
  angleUnit?: AngleUnit;
  /** It is about measured quantities, so a letter after a number may be a unit. */
  physical?: boolean;
  vectors?: boolean;
  /** It is about choices or chances, so 8C3 is a number of combinations. */
  counts?: boolean;
  complex?: boolean;
  hasCalculus?: boolean;
  hasIntegrals?: boolean;
}

/** What letters mean on one page. It takes the whole page to tell: f(d + 2) is a product if f also stands alone. */
export interface Notation extends Setting {
  functions: ReadonlySet<string>;
  /** Letters that are written with a prime or in dy/dx, each with the name of its derivative. */
  dependents: ReadonlyMap<string, string>;
  /** Letters that some line gives a formula for. */
  subjects: ReadonlySet<string>;
  /** Letters that are variables here, though they could be units. */
  variables: ReadonlySet<string>;
  /** Runs of letters that are one name, such as KE or RB. */
  names: ReadonlySet<string>;
  /** The letters that integrals are taken over. */
  integrated: ReadonlySet<string>;
  eIsVariable: boolean;
  /** The letter that stands for √−1. */
  imaginary?: 'i' | 'j';
  /** How many of i, j and k are unit vectors. */
  basis?: 2 | 3;
  /** A bare (2, 5) is an interval, not a point. */
  intervals: boolean;
  /** The unknown whose roots are written x_1 and x_2. */
  numberedRoots?: string;
  /** The subscript of the page's first limit, for those written without one. */
  limitAt?: Token[];
}

export function leibniz(of: string, over: string, order: number): string {
  const power = order > 1 ? `^${order}` : '';
  return `\\frac{d${power}${of}}{d${over}${power}}`;
}

/** What a symbol such as y'' or dy/dx is the derivative of. */
export function derivativeNamed(name: string): { of: string; over?: string; order: number } | undefined {
  const [, letter, primes] = /^([^'(]+)('+)$/.exec(name) ?? [];
  if (letter && primes) return { of: letter, order: primes.length };
  const [, order = '1', of, over] = /^\\frac\{d(?:\^(\d))?(.+)\}\{d([^^]+)(?:\^\d)?\}$/.exec(name) ?? [];
  return of ? { of, over, order: Number(order) } : undefined;
}

const GREEK_STAND_INS = 'αβγδεζηθκλμνξρστφχψω';

/** A line in one character a token, for patterns to be found in: § is a word or a unit, and # a command. */
function outline(tokens: readonly Token[], greek: Map<string, string>): string {
  const of = (token: Token): string => {
    if (token.type === 'group') {
      const [opener = '', closer = ''] = token.text.length === 2 ? token.text : '[]';
      return opener + outline(token.tokens, greek) + closer;
    }
    if (token.type === 'words' || token.type === 'unit') return '§';
    if (token.type === 'number') return token.text.replace('e', '');
    if (token.text.length === 1) return token.text;
    if (!isLetter(token))
      return (
        { '\\int': '∫', '\\le': '<', '\\ge': '>', '\\approx': '=', '\\dot': '˙', '\\ddot': '˙' }[
          token.text
        ] ?? '#'
      );
    if (!token.text.startsWith('\\')) return '#';
    if (!greek.has(token.text)) greek.set(token.text, GREEK_STAND_INS[greek.size] ?? '#');
    return greek.get(token.text) ?? '#';
  };
  return tokens.map(of).join('');
}

/** A run that is given a value is one name, unless each of its letters is also used by itself. */
function namesIn(page: string, hasCalculus: boolean): string[] {
  const bare = page.replace(/_\{[^{}]*\}/g, '');
  const given = [...bare.matchAll(/(?<=^|[,:;§#])(?:\d+(?=\p{Lu}))?(\p{L}{2,3})=/gmu)].map(
    ([, run = '']) => run,
  );
  const runs = [...new Set(given)].filter((run) => !(hasCalculus && run.startsWith('d')));
  const others = runs.reduce((text, run) => text.replaceAll(run, '#'), bare.replace(/^[^=\n]*:/gm, ''));
  return runs.filter(
    (run) => [...run].some((one) => !others.includes(one)) && !/^(?:[xyz]+|m?gh|n[CP])$/.test(run),
  );
}

function limitSubscript(lines: readonly (readonly Token[])[]): Token[] | undefined {
  const tokens = lines.flat();
  const at = tokens.findIndex(({ text }, index) => text === '\\lim' && tokens[index + 1]?.text === '_');
  return at < 0 ? undefined : tokens.slice(at + 1, at + 3);
}

const isTriple = (token: Token): boolean =>
  token.type === 'group' && token.tokens.filter(isComma).length === 2;

export function notationOf(lines: readonly (readonly Token[])[], setting: Setting = {}): Notation {
  const greek = new Map<string, string>();
  const page = lines.map((tokens) => outline(tokens, greek)).join('\n');
  const spelled = (text: string): string =>
    [...greek].reduce((rest, [name, standIn]) => rest.replaceAll(standIn, name), text);
  const found = (pattern: RegExp, text = page): string[] =>
    [...text.matchAll(pattern)].map((match) => spelled(match[1] ?? match[2] ?? ''));
  const unsubscripted = page.replace(/_\{[^{}]*\}/g, '');
  const alone = new Set(found(/([A-Za-z])(?![('^]|\}\{d|[fgh]\(|#[fgh])|([A-Za-z])\^(?!\{-1\}\()/g));
  const dependents = new Map([
    ...found(/(\p{L})'|˙\{(\p{L})/gu).map((name) => [name, `${name}'`] as const),
    ...[...page.matchAll(/\{d(?:\^\{\d\})?(\p{L})\}\{d(\p{L})/gu)].map(
      ([, of = '', over = '']) => [spelled(of), leibniz(spelled(of), spelled(over), 1)] as const,
    ),
  ]);
  const functions = [
    ...found(/([fghFO])'{0,3}(?:\^\{-1\})?\(/g).filter((name) => !alone.has(name) && name !== 'F'),
    ...found(/([fgh])'{1,3}\(/g),
    ...found(/(?<=^|[,§:])([A-Za-z])'*\(-?[\d.]+\)=/gm).filter((name) =>
      found(/^([A-Za-z])=[^=\n]*[xt]/gm).includes(name),
    ),
    ...found(/(?<=^|[,§:])([A-Za-z])\((?:-?[\d.]+|n[+-]1)\)=/gm).filter(
      (name) => !found(/([A-Za-z])(?![(_])/g).includes(name),
    ),
    ...found(/(?<=^|[,§:])([A-Za-z])\((?!\1)\p{L}(?:,\p{L})*\)=/gmu),
  ];
  const hasIntegrals =
    setting.hasIntegrals || page.includes('∫') || /(?<![{\p{L}])d[uvy]=[^=]*d[xt]/u.test(page);
  const hasCalculus = setting.hasCalculus || hasIntegrals || dependents.size > 0 || page.includes('#{d}');
  const uses = (name: string): boolean =>
    unsubscripted.includes(name) &&
    !dependents.has(name) &&
    !new RegExp(`(?:^|[,§])${name}(?:\\(t\\))?[=<>]`, 'm').test(unsubscripted);
  const hasBasis = uses('i') && uses('j') && !setting.complex;
  const words = lines.flat().filter(isWords);
  const rooted = /([xzmrλtα-ω])\^\{[234]|([xz]).{0,20}\)[(^]/.exec(page)?.slice(1).find(Boolean);
  const numbered = new Set(found(/(\p{L})_/gu));
  return {
    ...setting,
    functions: new Set(functions),
    dependents,
    subjects: new Set(found(/^(\p{L})=[^=\n]*\p{L}/gmu)),
    variables: new Set(found(/(?<![\d}])(\p{L})|(\p{L})(?!$)/gmu)),
    names: new Set(namesIn(page, hasCalculus).map(spelled)),
    integrated: new Set(found(/∫.*?d(\p{L})/gu)),
    eIsVariable:
      /(?:^|[,#§])e=(?!2\.7)|=e$/m.test(page) && !/e\^/.test(page) && !/\\ln/.test(spell(lines.flat())),
    imaginary: hasBasis ? undefined : uses('j') ? 'j' : uses('i') || setting.complex ? 'i' : undefined,
    basis: hasBasis ? (uses('k') || lines.flat().some(isTriple) ? 3 : 2) : undefined,
    intervals: !setting.vectors && /[<>]/.test(page) && !words.some(({ text }) => /point|vertex/i.test(text)),
    counts: setting.counts || /\d[CP]_\{\d+\}=|\}[CP]_\{/.test(page),
    hasCalculus,
    hasIntegrals,
    numberedRoots:
      rooted &&
      [...numbered].every((name) => name === spelled(rooted)) &&
      !/_\{[0n]/.test(page) &&
      !setting.physical &&
      !(rooted === 'z' && /^z_\{1\}=[^=]*\n/m.test(page) && !/z[^_]/.test(page))
        ? spelled(rooted)
        : undefined,
    limitAt: limitSubscript(lines),
  };
}
