import { isJoiner, isRelation } from './statement';
import { contentOf, holds, spell, splitAt, type Token } from './tokens';

/** What the words around a piece of maths say about it. */
export interface Remarks {
  /** "let", "when", "case 1": put forward, not derived. */
  assumed?: boolean;
  /** "check", "LHS". */
  checking?: boolean;
  /** "reject", "since x > 0": a value may be left out on purpose. */
  rejecting?: boolean;
  rounded?: boolean;
  /** It has words that may change its meaning, so it can be confirmed but never called wrong. */
  unsure?: boolean;
}

export interface Clause extends Remarks {
  tokens: Token[];
}

const ARROW = /^\\(?:[rR]ightarrow|[lL]ongrightarrow|Leftrightarrow|implies|iff|to|therefore)$|^;$|^\\\\$/;
const THEREFORE = /^(?:so|then|hence|thus|therefore|gives|giving)$/i;
const CONDITION = /^(?:when|if|where|for|with|at|since|because|as|but|given)$/i;
const ASSUMING =
  /\b(?:let|when|if|at|for|where|with|given|try|put|set|case|suppose|assum\w+|sub\w*|using|use)\b/i;
const CHECKING = /check|verif|test|[LR]HS/i;
const REJECTING =
  /reject|extraneous|invalid|discard|impossible|\bno[nt]?\b|n't|cannot|n\/a|false|only|must|positive|negative|spurious|since|because|\bbut\b/i;
const HARMLESS =
  /^(?:answer|ans|solutions?|either|now|we|get|have|is|the|i\.?e\.?|also|finally|check|final)$/i;
const CHANGES_VALUE =
  /^(?:hundred|thousand|million|billion|dozen|half|third|quarter|tenth|per ?cent|cent|pence|degree|square|cube|remainder|rem|mod|base|recurring|factorial|time|plus|minus|over|divided|more|less|each|per|bit|byte|[kmgt]?i?b)(?:s|d|ths?)?$/i;
const DESCRIBES_STEP =
  /^(?:add|subtract|multiply|divid(?:e|ing)|expand|simplify|factor|collect|tak|us(?:e|ing)|from)(?:e|ing|ise|ize)?$/i;
const ROUNDED = /\d ?(?:[sd]\.? ?[fp]\b|sig|dec)|nearest|approx|about|round/i;

const isWords = (token: Token | undefined): boolean => token?.type === 'words';
const wordsOf = (tokens: readonly Token[]): string =>
  tokens.map((token) => (token.type === 'group' ? wordsOf(token.tokens) : token.text)).join(' ');
const isComment = (token: Token | undefined): boolean =>
  token?.type === 'group' &&
  /^[([]/.test(token.text) &&
  holds(token.tokens, (inner) => (isWords(inner) && inner.text !== 'of') || isRelation(inner));

function stripLead(clause: Clause): void {
  const { tokens } = clause;
  const colon = tokens.findIndex((token) => token.text === ':');
  const before = tokens.slice(0, Math.max(colon, 0));
  const labelled =
    before.length > 0 && before.some((token) => token.type !== 'number' && token.type !== 'sign');
  const label = labelled ? tokens.splice(0, colon + 1) : [];
  const count = tokens.findIndex((token) => !isWords(token));
  const next = tokens[count];
  const isName = next && isRelation(next) && !tokens.slice(0, count).every(({ text }) => HARMLESS.test(text));
  const words = tokens.splice(0, count < 0 ? Infinity : isName ? 0 : count);
  const lead = wordsOf([...label, ...words]);
  clause.assumed ||= ASSUMING.test(wordsOf(words));
  clause.checking ||= CHECKING.test(lead) || /[LR]HS/.test(spell(tokens));
  clause.rejecting ||= REJECTING.test(lead);
  clause.unsure ||= /case/i.test(lead) || (!clause.assumed && words.some(({ text }) => !HARMLESS.test(text)));
}

function stripComments(clause: Clause): void {
  const { tokens } = clause;
  const comments = tokens.filter((token, at) => at > 0 && isComment(token));
  clause.tokens = tokens.filter((token) => !comments.includes(token));
  while (clause.tokens.length > 1 && /^[.,=?]$/.test(clause.tokens.at(-1)?.text ?? '')) clause.tokens.pop();
  const start = clause.tokens.findIndex(
    (token, at) =>
      isWords(token) &&
      !isJoiner(token) &&
      token.text !== 'of' &&
      clause.tokens.slice(0, at).some((t) => !isWords(t)),
  );
  const trailing = start < 0 ? [] : clause.tokens.splice(start);
  clause.rejecting ||= REJECTING.test(wordsOf([...comments, ...trailing])) || holds(comments, isRelation);
  const explains = DESCRIBES_STEP.test(trailing[0]?.text ?? '');
  clause.unsure ||= !explains && trailing.some((token) => !isWords(token) || CHANGES_VALUE.test(token.text));
}

/** Splits "y = 7 when x = 2" into its condition and its claim, in that order. */
function conditionFirst(tokens: Token[]): Clause[] {
  const at = tokens.findIndex((token, index) => index > 0 && isWords(token) && CONDITION.test(token.text));
  const [claim, condition] = [tokens.slice(0, at), tokens.slice(at + 1)];
  if (at < 0 || !claim.some(isRelation) || !condition.some(isRelation)) return [{ tokens }];
  const restricts = condition.some((token) => isRelation(token) && token.text !== '=');
  return [
    { tokens: condition, assumed: true },
    { tokens: claim, rejecting: restricts },
  ];
}

/** A line's separate claims, without the words around them. */
export function clausesOf(line: readonly Token[]): Clause[] {
  const isBoxed = (token: Token): boolean => token.text === '{}' && contentOf(token).some(isRelation);
  const tokens = line.flatMap((token) => (isBoxed(token) ? contentOf(token) : [token]));
  const breaks = (token: Token): boolean =>
    ARROW.test(token.text) || (isWords(token) && THEREFORE.test(token.text));
  // In "x = 2: y = 5" the colon reads as "then".
  const colon = tokens.findIndex((token) => token.text === ':');
  const assumes = colon > 0 && tokens.slice(0, colon).some(isRelation);
  const clauses: Clause[] = [
    ...(assumes ? [{ tokens: tokens.slice(0, colon), assumed: true }] : []),
    ...splitAt(tokens.slice(assumes ? colon + 1 : 0), breaks).flatMap(conditionFirst),
  ];
  for (const clause of clauses) {
    stripLead(clause);
    stripComments(clause);
  }
  const rejecting = clauses.some((clause) => clause.rejecting);
  return clauses.filter((clause) => clause.tokens.length > 0).map((clause) => ({ ...clause, rejecting }));
}

const PART_LABEL =
  /^(?:\(?(?:[a-h]|i{1,3}|iv|vi{0,3})\)|[ⓐ-ⓩ]|(?:Part|Q|Question|Problem|Exercise|Ex)\.? ?\(?(?:\d{1,3}[a-h]?|[a-h])\)?[.:]?|\d{1,2}\(?[a-h]\))(?:\s+(?![\s+*/^=×])|$)/;
const NUMBER_BEFORE = /^(?:\(\d\)|\d{1,2}[.)]|[①-⑨])\s+(?![\s(+*/^=×\\-])/;
const NUMBER_AFTER =
  /(?:(?:\s\s|\\q?quad|\.\.|…|\\[lc]?dots|--|\\tag)\s?(?:\(\d\)|\[\d\]|\{\d\}|\\text\{ ?\(\d\)\})|[①-⑨]|(?<=[a-z].{0,20}[a-z].{0,20}=.{0,12}\d) \([1-4]\))$/;
const ROUNDING_NOTE =
  /\(?(?:\\text\{ ?)?\(?(?:to )?\d ?(?:\\,|\\text\{ ?)?(?:[sd]\.? ?[fp]\.?|sig\.? figs?)\)?\}?\)?$/;

/** What is being done to both sides, noted in the margin: "(-3)" or "| ÷ 2". */
const OPERATION_NOTE =
  /(?<=[=<>≤≥][^|]{1,80})(?:(?:\s\s|\\q?quad ?)[(|[] ?|\\q?quad ?| \| ?| \((?=[×÷*/]|\\div|\\times))(?:[-+×÷*/:]|\\div|\\times|\\cdot)[^=<>|]{1,12}$/;
const GAP_BETWEEN_EQUATIONS =
  /(?<==[^=]{0,60}[\w)}])(?:\s{3,9}|\s?\\q?quad\s?)(?=[\w(][^=]{0,60}=)(?!or\b|and\b)|(?<=^([a-z]) ?=[^=]{0,60}[\d}]) {1,2}(?=\1 ?=)/g;

export interface Unlabelled {
  text: string;
  /** It starts with a part label such as (b). */
  startsPart: boolean;
  /** It is numbered, as the equations of a system are. */
  numbered: boolean;
  rounded: boolean;
}

/** Takes off labels and rounding notes, which only the spacing of the text as written tells from maths. */
export function removeLabels(written: string): Unlabelled {
  const whole = written
    .trim()
    .replace(/^\\text\{([^{}]{1,14}?) ?\}(?:\\q?quad|\\[ ,;])?/, (all, label: string) =>
      PART_LABEL.test(label) || NUMBER_BEFORE.test(`${label} `) ? `${label} ` : all,
    );
  const unlabelled = whole.replace(PART_LABEL, '');
  const unnumbered = unlabelled.replace(NUMBER_BEFORE, '').replace(NUMBER_AFTER, '');
  const text = unnumbered
    .replace(ROUNDING_NOTE, '')
    .replace(OPERATION_NOTE, '')
    .replace(GAP_BETWEEN_EQUATIONS, ', ')
    .replace(/(?<=\d)(?:\.\.\.|…|\\[lc]?dots)/g, '')
    .replace(/(?<![a-z].{0,200})\bat (?=[a-z] ?=)/i, 'when ')
    .replace(/(?<==.{1,200} )at (?=[a-z] ?=)/, 'when ');
  return {
    text,
    startsPart: unlabelled !== whole,
    numbered: unnumbered !== unlabelled,
    rounded: ROUNDED.test(whole) || /\d(?:\.\.\.|…|\\[lc]?dots)/.test(unnumbered),
  };
}
