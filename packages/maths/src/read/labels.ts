const PART_LABEL =
  /^(?:\(?([a-h]|i{1,3}|iv|vi{0,3})\)|([ⓐ-ⓩ])|(?:Part|Q|Question|Problem|Exercise|Ex)\.? ?\(?(\d{1,3}[a-h]?|[a-h])\)?[.:)]?|\d{1,2}\(?([a-h])\))(?:\s+(?![\s+*/^×])|$)/;
const NUMBER_BEFORE = /^(?:\(\d\)|\d{1,2}[.)]|[①-⑨])\s+(?![\s(+*/^=×\\-])/;
const NUMBER_AFTER =
  /(?:(?:\s\s|\\q?quad|\.\.|…|\\[lc]?dots|--|\\tag)\s?(?:\(\d\)|\[\d\]|\{\d\}|\\text\{ ?\(\d\)\})|[①-⑨]|(?<=[a-z].{0,20}[a-z].{0,20}=.{0,12}\d) \([1-4]\))$/;
const ROUNDED = /\d ?(?:[sd]\.? ?[fp]\b|sig|dec)|nearest|approx(?!\b[^.])|about|round/i;
const ROUNDING_NOTE =
  /\(?(?:\\text\{ ?)?\(?(?:to )?\d ?(?:\\,|\\text\{ ?)?(?:[sd]\.? ?[fp]\.?|sig\.? figs?)\)?\}?\)?$/;
const CUT_SHORT = /(?<=\.\d+)(?:\.\.\.|…|\\[lc]?dots)/g;

/** What is being done to both sides, noted in the margin: "(-3)" or "| ÷ 2". */
const OPERATION_NOTE =
  /(?<=[=<>≤≥][^|]{1,80})(?:(?:\s\s|\\q?quad ?)[(|[] ?|\\q?quad ?| \| ?| \((?=[×÷*/]|\\div|\\times))(?:[-+×÷*/:]|\\div|\\times|\\cdot)[^=<>|]{1,12}$/;
const GAP_BETWEEN_EQUATIONS =
  /(?<==[^=]{0,60}[\w)}])(?:\s{3,9}|\s?\\q?quad\s?)(?=[\w(-][^=]{0,60}=)(?!or\b|and\b|\([^()]*=)|(?<=^([a-z]) ?=[^=]{0,60}[\d}]) {1,2}(?=\1 ?=)/g;

export interface Unlabelled {
  text: string;
  /** The part that it starts, such as "b" for (b). */
  part?: string;
  /** It is numbered, as the equations of a system are. */
  numbered: boolean;
  rounded: boolean;
}

/** Takes off labels and rounding notes, which only the spacing of the text as written tells from maths. */
export function removeLabels(written: string): Unlabelled {
  const whole = written
    .trim()
    .replace(
      /^\\text(?:bf)?\{ ?((?:Part )?\(?\w{1,3}[).])( [^{}]*)?\}(?:\\q?quad|\\[ ,;])?/,
      (all, label: string, words = '') =>
        PART_LABEL.test(label) || NUMBER_BEFORE.test(`${label} `)
          ? `${label} ${words.trim() && `\\text{${words}}`}`
          : all,
    );
  const [label = '', ...names] = PART_LABEL.exec(whole) ?? [];
  const unlabelled = whole.slice(label.length);
  const unnumbered = unlabelled.replace(NUMBER_BEFORE, '').replace(NUMBER_AFTER, '');
  const text = unnumbered
    .replace(ROUNDING_NOTE, '')
    .replace(OPERATION_NOTE, '')
    .replace(GAP_BETWEEN_EQUATIONS, ', ')
    .replace(CUT_SHORT, '')
    .replace(/(?<==[^:=]{0,40}\d) : (?=\d[^:]*$)/, ' ÷ ')
    .replace(/(?<=[a-z]{3} )at (?=\(-?[\d\\][^:]*$)/g, 'is ')
    .replace(/(?<![=+\-(] ?|[\w\\{])at (?=[a-zθ] ?=|\(-?\d)/gi, 'when ');
  return {
    text,
    part: names.find(Boolean)?.normalize('NFKC'),
    numbered: unnumbered !== unlabelled,
    rounded: ROUNDED.test(whole) || unnumbered.search(CUT_SHORT) >= 0,
  };
}
