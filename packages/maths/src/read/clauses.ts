import { isJoiner, isRelation, REJECTED } from './relations';
import {
  contentOf,
  holds,
  isComma,
  isLetter,
  isWords,
  letter,
  sign,
  spell,
  splitAt,
  type Token,
} from './tokens';

/** What the words around a piece of maths say about it. */
export interface Remarks {
  /** "let", "when", "try": put forward, not derived. */
  assumed?: boolean;
  /** "check", "LHS". */
  checking?: boolean;
  /** "reject", "since x > 0": a value may be left out on purpose. */
  rejecting?: boolean;
  /** "so", "therefore", "the solutions are". */
  concluding?: boolean;
  /** It follows an arrow, as the value that something tends to. */
  tending?: boolean;
  rounded?: boolean;
  /** It has words that may change its meaning, so it can be confirmed but never called wrong. Words in its lead leave its own arithmetic as it is. */
  unsure?: boolean | 'lead';
  /** The words before it. */
  lead?: string;
}

export interface Clause extends Remarks {
  tokens: Token[];
}

const wordList = (words: string): RegExp => new RegExp(`^(?:${words.trim().split(/\s+/).join('|')})$`, 'i');

const ARROW = /^\\(?:Rightarrow|Longrightarrow|Leftrightarrow|implies|iff|to|therefore)$|^;$|^\\\\$/;
const THEREFORE = wordList('so then hence thus therefore gives giving');
const CONDITION = wordList('when if where for with at since because as but given');
const ASSUMING = /\b(?:let|when|if|at|for|where|with|given|try|put|set|case|suppose|assum\w+|using|use)\b/i;
const CHECKING = /check|verif|test|[LR]HS/i;
const REJECTS =
  /reject|extraneous|invalid|discard|impossible|\bno[nt]?\b|n't|cannot|n\/a|false|spurious|fails|ignore|outside|✗/i;
const EXPLAINS_CHOICE =
  /only|must|positive|negative|larger|smaller|greater|bigger|since|because|\bbut\b|\bneed/i;
const CONCLUDING = /\b(?:answers?|ans|solutions?|roots?|finally)\b/i;
/** Words that announce a step or a result without changing what it says. */
const HARMLESS =
  wordList(`answers? ans solutions? roots? either now we get have is are the i\\.?e\\.? also finally check
  final and which this that it add(?:ing)? subtract(?:ing)? expand(?:ing)? simplify(?:ing)? factori[sz]e factori[sz]ing
  factor(?:ing)? rearrang(?:e|ing) squar(?:e|ing) both sides sub(?:stitut(?:e|ing))? back solv(?:e|ing) general
  particular integrat(?:e|ing) differentiat(?:e|ing) collect(?:ing)? cancel(?:ling)? need critical values?`);
const CHANGES_VALUE =
  /^(?:hundred|thousand|million|billion|dozen|half|third|quarter|tenth|per ?cent|cent|pence|degree|square|cube|remainder|rem|mod|base|recurring|factorial|time|plus|minus|over|divided|more|less|each|per|bit|byte|[kmgt]?i?b)(?:s|d|ths?)?$/i;
const DESCRIBES_STEP =
  /^(?:add|subtract|multiply|divid(?:e|ing)|expand|simplify|factor|collect|tak|us(?:e|ing)|from|by)(?:e|ing|ise|ize)?$/i;

const wordsOf = (tokens: readonly Token[]): string =>
  tokens.map((token) => (token.type === 'group' ? wordsOf(token.tokens) : token.text)).join(' ');
const isComment = (token: Token): boolean =>
  token.type === 'group' &&
  /^[([]/.test(token.text) &&
  holds(token.tokens, (inner) => (isWords(inner) && inner.text !== 'of') || isRelation(inner));
const indexOrEnd = (tokens: readonly Token[], test: (token: Token, at: number) => boolean): number => {
  const at = tokens.findIndex(test);
  return at < 0 ? tokens.length : at;
};

/** Words before `=` or "is" name a quantity: "area of base = 3 × 4", "the minimum is -4". */
function withName(tokens: Token[]): Token[] {
  const first = indexOrEnd(tokens, (token) => !isWords(token) || !HARMLESS.test(token.text));
  const isName =
    tokens[first]?.text === '=' &&
    /^(?:both|sides|roots?|values?|factor|square|final)$/i.test(tokens[first - 1]?.text ?? '');
  const start = isName ? first - 1 : first;
  const verb = tokens.some(isRelation)
    ? -1
    : tokens.findIndex(
        ({ text }) => /^(?:is|are|equals)$/.test(text) || (text === 'at' && tokens.at(-1)?.text === '()'),
      );
  const end = verb > 0 ? verb : tokens.findIndex(isRelation);
  const subject = tokens.slice(start, Math.max(start, end));
  const isLoneFunction = subject.length === 1 && /^\\(?:det|lim|arg)$/.test(spell(subject));
  const asWords = subject
    .map((token) => (/^\\(?:max|min)$/.test(token.text) || isWords(token) ? 'w' : '-'))
    .join('');
  const isPhrase =
    /^w+$/.test(asWords) ||
    (asWords.startsWith('w') && (verb > 0 || subject.some(({ text }, at) => at > 0 && text === 'of')));
  const value = tokens.slice(end + 1);
  if (end < 0 || value.length === 0 || value.every(isWords) || (verb > 0 && isWords(value[0]))) return tokens;
  const relation = verb > 0 ? sign('=') : (tokens[end] ?? sign('='));
  if (!isLoneFunction && !isPhrase)
    return verb > 0 && subject.length > 0 && !subject.some(isWords) ? tokens.with(verb, relation) : tokens;
  if (ASSUMING.test(subject[0]?.text ?? '')) return tokens;
  const name = wordsOf(subject)
    .toLowerCase()
    .replace(/[^\p{L}\d ]/gu, '')
    .replace(/ +/g, ' ');
  return [...tokens.slice(0, start), letter(`\\text{${name}}`), relation, ...value];
}

function stripLead(clause: Clause): void {
  const colon = clause.tokens.findIndex((token) => token.text === ':');
  const label = clause.tokens.splice(0, colon + 1);
  const tokens = withName(clause.tokens);
  const words = tokens.splice(
    0,
    indexOrEnd(tokens, (token) => !isWords(token)),
  );
  const lead = wordsOf([...label, ...words]);
  clause.tokens = tokens;
  clause.lead = lead.toLowerCase();
  clause.assumed ||= ASSUMING.test(wordsOf(words));
  clause.checking ||= CHECKING.test(lead);
  clause.concluding ||= CONCLUDING.test(lead);
  clause.rejecting ||= REJECTS.test(lead) || EXPLAINS_CHOICE.test(lead);
  const isCase = /case/i.test(lead) && (!tokens.some(({ text }) => text === '=') || tokens.length < 5);
  const hasOtherWords = !clause.assumed && words.some(({ text }) => !HARMLESS.test(text));
  clause.unsure ||= isCase || (hasOtherWords && (clause.rejecting || 'lead'));
  if (REJECTS.test(wordsOf(words)) && tokens.length > 0) tokens.unshift(sign(REJECTED));
}

/** One of the things that "or", "and" or commas join, without its comment and the words after it. */
function stripRun(run: readonly Token[], clause: Clause): Token[] {
  const comments = run.filter((token, at) => at > 0 && isComment(token));
  const kept = run.filter((token) => !comments.includes(token));
  while (kept.length > 1 && /^[.=?]$/.test(kept.at(-1)?.text ?? '')) kept.pop();
  const trailing = kept.splice(
    indexOrEnd(kept, (token) => (isWords(token) && token.text !== 'of') || token.text === '✗'),
  );
  const said = wordsOf([...comments, ...trailing]);
  clause.rejecting ||= REJECTS.test(said) || EXPLAINS_CHOICE.test(said) || holds(comments, isRelation);
  const isRejected =
    REJECTS.test(wordsOf(trailing)) ||
    comments.some((one) => REJECTS.test(wordsOf([one])) && !/\d/.test(spell([one])));
  const explains = isRejected || DESCRIBES_STEP.test(trailing[0]?.text ?? '');
  if (!explains && trailing.some((token) => !isWords(token) || CHANGES_VALUE.test(token.text)))
    clause.unsure = true;
  return isRejected && kept.length > 0 ? [sign(REJECTED), ...kept] : kept;
}

function stripComments(clause: Clause): void {
  const joiners = clause.tokens.filter(isJoiner);
  const runs = splitAt(clause.tokens, isJoiner);
  const prose = runs.findIndex((run) => run.some((token) => DESCRIBES_STEP.test(token.text)));
  clause.tokens = runs.slice(0, prose < 0 ? undefined : prose + 1).flatMap((run, at) => {
    // "n ∈ ℤ" only says what kind of number a letter is.
    const kept = run.at(-1)?.text === '\\mathbb' ? [] : stripRun(run, clause);
    return kept.length > 0 ? [...joiners.slice(Math.max(at - 1, 0), at), ...kept] : [];
  });
  if (clause.tokens[0] && isJoiner(clause.tokens[0])) clause.tokens.shift();
}

/** Splits "y = 7 when x = 2" into its condition and its claim, in that order. */
function conditionFirst(clause: Clause): Clause[] {
  const { tokens } = clause;
  const at = tokens.findIndex((token, index) => index > 0 && isWords(token) && CONDITION.test(token.text));
  const [claim, condition] = [tokens.slice(0, at), tokens.slice(at + 1)];
  if (at < 0 || !claim.some(isRelation) || !condition.some(isRelation)) return [clause];
  const restricts = condition.some((token) => isRelation(token) && token.text !== '=');
  return [
    { tokens: condition, assumed: true },
    { ...clause, tokens: claim, rejecting: restricts },
  ];
}

/** A colon divides, or makes a ratio, where it stands between numbers. */
function withDivisions(tokens: readonly Token[]): Token[] {
  const sides = splitAt(tokens, isRelation);
  const colons = (side: readonly Token[]): number => side.filter(({ text }) => text === ':').length;
  const isProportion = sides.length > 1 && sides.every((side) => colons(side) === 1 && !side.some(isWords));
  const divides = (side: readonly Token[], at: number): boolean => {
    const isNumeric = !holds(side, (token) => isLetter(token) || isWords(token));
    return (
      colons(side) === 1 &&
      (isProportion || (isNumeric && (at === 0 ? side[0]?.type === 'number' : at === sides.length - 1)))
    );
  };
  const dividing = new Set(sides.filter(divides).flat());
  return tokens.map((token) => (token.text === ':' && dividing.has(token) ? sign('\\div') : token));
}

/** Leaves out "as h → 0", and gives what follows any other arrow to a value a clause of its own. */
function splitAtBreaks(line: readonly Token[]): Clause[] {
  const clauses: Clause[] = [{ tokens: [] }];
  const rest = [...line];
  for (let token = rest.shift(); token; token = rest.shift()) {
    const { tokens } = clauses.at(-1) as Clause;
    const startsRemark = isComma(token) && isWords(rest[0]) && !isJoiner(rest[0] as Token);
    if (token.text === '\\to') {
      const value = rest.slice(
        0,
        indexOrEnd(rest, (next) => isRelation(next) || isWords(next) || /^[,:;]$/.test(next.text)),
      );
      const isValue =
        value.length > 0 &&
        !holds(value, (next) => isLetter(next) && next.text !== 'e') &&
        rest[value.length]?.text !== '=';
      const before = tokens.at(-2);
      if (isValue && tokens.at(-1)?.type === 'letter' && (!before || isWords(before) || isComma(before))) {
        tokens.splice(before?.text === 'as' ? -2 : -1);
        rest.splice(0, value.length + (/^[,:]$/.test(rest[value.length]?.text ?? '') ? 1 : 0));
        continue;
      }
      clauses.push(isValue ? { tokens: rest.splice(0, value.length), tending: true } : { tokens: [] });
      if (isValue) clauses.push({ tokens: rest.splice(0, indexOrEnd(rest, isWords)).slice(0, 0) });
    } else if (ARROW.test(token.text) || (isWords(token) && THEREFORE.test(token.text)))
      clauses.push({ tokens: [], concluding: isWords(token) || token.text === '\\therefore' });
    else if (startsRemark) clauses.push({ tokens: [] });
    else tokens.push(token);
  }
  return clauses;
}

/** In "x = 2: y = 5" the colon reads as "then". */
function splitAtColon(clause: Clause): Clause[] {
  const { tokens } = clause;
  const colon = tokens.findLastIndex((token) => token.text === ':');
  const before = tokens.slice(0, Math.max(colon, 0));
  if (!before.some(isRelation)) return [clause];
  const checking = CHECKING.test(wordsOf(before));
  return [
    { tokens: before, assumed: true, checking },
    // In handwriting, x = 12:4 = 3 looks the same.
    {
      ...clause,
      tokens: tokens.slice(colon + 1),
      checking,
      unsure: !holds(tokens.slice(colon), isLetter) && tokens.length - colon < 5,
    },
  ];
}

/** A line's separate claims, without the words around them. */
export function clausesOf(line: readonly Token[]): Clause[] {
  const plain = (token: Token, at: number): Token[] => {
    const isBoxed =
      token.text === '{}' && contentOf(token).some(isRelation) && !/^[_^]$/.test(line[at - 1]?.text ?? '');
    const isMember = token.text === 'in' && line[at - 1]?.type === 'letter' && line[at + 1]?.type === 'group';
    const isArticle =
      token.text === 'a' &&
      isWords(line[at - 1]) &&
      isWords(line[at + 1]) &&
      !/^(?:and|or|so|is)$/.test(line[at + 1]?.text ?? '');
    if (isArticle) return [{ type: 'words', text: 'a' }];
    return isBoxed ? contentOf(token) : [isMember ? sign('\\in') : token];
  };
  const tokens = withDivisions(line.flatMap(plain));
  const clauses = splitAtBreaks(tokens).flatMap(splitAtColon).flatMap(conditionFirst);
  for (const clause of clauses) {
    stripLead(clause);
    stripComments(clause);
  }
  const rejecting = clauses.some((clause) => clause.rejecting);
  return clauses.filter((clause) => clause.tokens.length > 0).map((clause) => ({ ...clause, rejecting }));
}
