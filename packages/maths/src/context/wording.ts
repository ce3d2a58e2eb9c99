import type { AngleUnit, Setting } from '../read/notation';

// What the words of a problem say. Nothing here depends on how politely, or with which verb, it is asked.

export type Task = 'solve' | 'simplify' | 'differentiate' | 'integrate' | 'rearrange' | 'prove';

export const FINDS = String.raw`\b(?:find|determine|calculate|compute|work out|obtain|evaluate|give|state|write down|what (?:is|are)|deduce|get|solve for|locate|identify)`;
const LETTER = String.raw`(?:[A-Za-z]\d?|[α-ω]|\\[a-z]+)(?![\w'(-])`;

const TASKS: [Task, RegExp][] = [
  ['prove', /\b(?:prove|show that|verify (?:that|the identity)|establish)/i],
  ['differentiate', /differentiat(?:e\b|ion)|(?<!anti-?)derivative|gradient function/i],
  ['rearrange', /rearrange|the subject|transpose(?! of)|(?:express|write|find|give) \S+ in terms of/i],
  ['solve', /\bsolv(?:e|ing)\b|\b(?:roots?|zeroe?s) of|solutions?\b|satisf/i],
  ['integrate', /integrate|anti-?derivative|integral|primitive/i],
  [
    'solve',
    new RegExp(
      String.raw`\b(?:which|what|all|every|of) (?:real |the |integer |possible )?(?:values?|numbers?|${LETTER})|${FINDS} (?:the )?(?:(?:exact |possible |positive )?values? of )?${LETTER}(?! [a-z]{3,} (?:of|for))`,
      'i',
    ),
  ],
  [
    'simplify',
    new RegExp(
      String.raw`simplif|expand|factori[sz]e|factor\b|reduce|rationali[sz]e|multiply|divide|\badd\b|subtract|express|\bwrite|combine|complete the square|convert|${FINDS}`,
      'i',
    ),
  ],
];

export const taskOf = (prose: string): Task | undefined =>
  TASKS.find(([, pattern]) => pattern.test(prose))?.[0];

const SUBJECT = new RegExp(
  String.raw`(?:solve\b[^.]{0,30}?\bfor|(?:rearrange|transpose)\b[^.]{0,40}?\b(?:for|give)|\bmake|${FINDS}(?: the)?(?: values? of)?|respect to|\bexpress|\bwrite) (${LETTER})(?! [a-z]{3,} (?:of|for))`,
  'i',
);
const GREEK: Record<string, string> = {
  θ: '\\theta',
  α: '\\alpha',
  β: '\\beta',
  λ: '\\lambda',
  φ: '\\phi',
  ω: '\\omega',
  μ: '\\mu',
  ρ: '\\rho',
  σ: '\\sigma',
};

/** A letter of the prose, as the parser names it. */
export const nameOf = (letter: string): string => GREEK[letter] ?? letter.replace(/^(\w)(\d)$/, '$1_$2');

/** The letter in "solve for x", "make r the subject" or "with respect to t". */
export function letterOf(prose: string): string | undefined {
  const letter = SUBJECT.exec(prose)?.[1];
  return letter && nameOf(letter);
}

const PRECISION =
  /(?:\w+|\d) ?(?:decimal places?|significant figures?|sig\.? figs?|[sd]\.? ?[fp]\b\.?)|nearest (?:\d[\d.]*|\w+)/gi;
const PHYSICAL =
  /length|width|height|\bsides?\b(?<!both sides)|hypotenuse|triangle|radius|diameter|distance|speed|velocity|\btime|how (?:long|far|fast|many|much|high|old)|area|volume|\bmass|current|\bage\b|\bmet(?:re|er)|seconds|\bfeet|foot\b|\bcm\b|thrown|dropped|falls|\blands?\b|deviation|magnitude|\bforce|voltage|population|\bcost|profit/i;
const OTHER_ALGEBRA =
  /boolean|binary|hexadecimal|octal|\bbase[ -](?:2|8|16|two)\b(?! log)|modulo|\bmod\b|congruen|logic (?:gate|circuit|expression)|propositional|truth table|karnaugh|de morgan|two's complement|big[- ]o\b/i;
/** Things that are worked out from the problem's maths, so that the working need not be a rearrangement of it. */
const DERIVED =
  /\b(?:lines?|curves?|circles?|graphs?|tangents?|normal|gradient|slope|parallel|perpendicular|intercepts?|ax[ie]s|vertex|points?|inverse|domain|range of(?! values)|sum of(?! log)|product of(?! (?:two |three )?(?:linear|factors))|discriminant|coefficients?|remainder|term|series|sequence|limit|maxim|minim|greate|least|larger|largest|smaller|smallest|(?:one|a) (?:root|solution)\b(?! (?:is|of the))|stationary|turning|critical|modulus|argument|determinant|eigen|(?<!(?:compound|double|half|multiple|all|the|acute|obtuse)[- ])angle(?!s)|angle between|number of|nature|sketch|transform|approximat|iterat|newton|rate|asymptote|whose|equal roots|real roots|probability)/i;

/** "The value of ..." is the maths itself. Whatever else is "of" it, such as its reciprocal, is something else. */
const OF_THE_MATHS =
  /\b(?!(?:values?|solutions?|roots?|zeroe?s|(?:anti-?)?derivatives?|integral|primitive|expansion|form|factors|factori[sz]ation|product|terms|result|set|each|both|sides?|subject|powers?|multiples?|use|means|system|pair|equations?|decomposition|fractions) of)[a-z-]+ of ⟨/i;
const ALTERS_THE_MATHS =
  /(?:^|[.?:] )(?:square|cube|double|halve|triple|negate|invert|reverse|estimate|reflect|translate|shift|stretch|rotate|scale|increase|decrease) ⟨/i;
const BY_TRIALS =
  /by iteration|bisection|trial and (?:improvement|error)|gauss.seidel|jacobi (?:method|iteration)|asymptote|counter-?example/i;
const CHANGES_VALUES = new RegExp(
  [
    'doubles|doubled|halves|halved|tripled|triples|the new|in place of|instead of(?= \\d)|round (?:\\S+ )?(?:up|down)',
    '(?:(?:in|de)creas(?:es|ed)|reduced|raised|changed|changes|rises|drops) (?:by|to)',
    'negation|opposite (?:of|to)(?= ⟨)|twice(?= ⟨)|not satisfy|(?<!or )false|as a percent(?:age)?',
    'homogeneous (?:solution|part|equation of)|partial sum|differentiate the (?:product|quotient|sum|square) of',
    '(?:sum|product|derivative|determinant|modulus) of (?:the|its) (?:inverse|eigenvalues|square|product|quotient)',
  ]
    .map((words) => `\\b(?:${words})\\b`)
    .join('|'),
  'i',
);
const SOME_ROOTS =
  /\b(?:other|remaining|integer|integral|whole[- ]number|natural|rational|irrational|repeated|non-?trivial|non-?real|physical|valid|sensible|principal) (?:\w+ )?(?:root|solution|zero)|the (?:local )?(?:maximum|minimum)(?!.*(?:maxim|minim))|\b(?:next|again|non-?zero|returns?)\b|(?:is|be) an? (?:integer|whole number|natural number)/i;

/** What the problem first states does not hold to the end, or is not what is to be worked on. */
export const changesItsMaths = (prose: string): boolean =>
  CHANGES_VALUES.test(prose) || BY_TRIALS.test(prose);
/** A letter takes one value after another, and none need be exact. */
export const goesByTrials = (prose: string): boolean => BY_TRIALS.test(prose);
/** It asks for something that is made from its maths, such as the reciprocal or the square. */
export const asksForAnother = (prose: string): boolean =>
  OF_THE_MATHS.test(prose) || ALTERS_THE_MATHS.test(prose) || changesItsMaths(prose);
/** It picks among the solutions in a way that is not a condition on their size. */
export const wantsSomeRoots = (prose: string): boolean => SOME_ROOTS.test(prose);
export const asksToRound = (prose: string): boolean => prose.search(PRECISION) >= 0;
export const isPhysical = (prose: string): boolean => PHYSICAL.test(prose);
/** Boolean, binary or modular algebra, where the rules of real numbers prove nothing. */
export const isOtherAlgebra = (prose: string): boolean => OTHER_ALGEBRA.test(prose);
/** The prose without its maths, and without the numbers that only say how to round. */
export const wordsOnly = (prose: string): string =>
  prose
    .replace(/between -?\d+°? and \d+°|base \d+|\d ?[x×] ?\d matrix/, '')
    .replace(/⟨\d*⟩/g, '⟨⟩')
    .replace(PRECISION, '');

/** Only an instruction and its maths: no numbers in the words, and nothing to derive first. */
export function isInstruction(prose: string): boolean {
  const words = wordsOnly(prose).replace(/each line|like terms|lowest terms/, '');
  const asksForWords =
    !taskOf(prose) &&
    /\b(?:why|how|explain|describe|define|classify|which|kind|type)\b|^(?:is|are|does|do|can)\b/i.test(words);
  const isRoundabout = DERIVED.test(words) || PHYSICAL.test(words) || asksForAnother(words);
  return !asksForWords && !/(?<![A-Za-z])\d/.test(words) && !isRoundabout;
}

function angleUnitOf(source: string): AngleUnit | undefined {
  const hasAngles = /sin|cos|tan|sec|cot|angle|∠|°|\\circ/.test(source);
  const degrees =
    /(?:°|\^\{?\\circ\}?)(?! ?[CF]\b)|degree(?!s? (?:C|F|\d))|[<≤e=] ?(?:90|180|360|720)\b/.test(source);
  const radians = /radian|π|(?<![a-z])pi\b/.test(source);
  return !hasAngles || degrees === radians ? undefined : degrees ? 'degrees' : 'radians';
}

/** It has 3i or 2 - j, but not both letters, as a vector would. */
function writesImaginary(source: string): boolean {
  const uses = ['i', 'j'].filter((letter) =>
    new RegExp(`(?:\\d|[+-] ?|[+-] ?\\\\\\w+\\{)${letter}(?![A-Za-z_])|[+-] ?${letter}[\\dy√]`).test(source),
  );
  return (
    uses.length === 1 &&
    !/vector|interest|current|di\}?[/{]|\b[ij] ?=|\b[jk]\b.*\bi\b|\bi\b.*\b[jk]\b|\d[jk]\b.*i\b|i\b.*\d[jk]\b/i.test(
      source,
    )
  );
}

export function settingOf(source: string, prose: string, hasQuantities: boolean): Setting {
  const task = taskOf(prose);
  return {
    angleUnit: angleUnitOf(source),
    physical: hasQuantities,
    vectors: /vector|matri(?:x|ces)|\bpoints?\b|coordinates|\\vec|\\mathbf/i.test(source),
    counts:
      /\bn ?[CP]_?\{?\d|\bways\b|choose|chosen|select|arrange(?:ment|d)|combination|permutation|binomial|probabilit|coefficient|expan|committee|~|\\sim/i.test(
        source,
      ),
    complex:
      /complex|imaginary|argand|moivre|modulus and|conjugate|polar form/i.test(source) ||
      /= ?0\$? (?:in|over) \$?(?:C\b|ℂ|\\mathbb\{C)/.test(source) ||
      writesImaginary(source),
    hasCalculus: task === 'differentiate' || /stationary|tangent|differential equation/i.test(prose),
    hasIntegrals: task === 'integrate',
  };
}
