const words = (text: string): string[] => text.trim().split(/\s+/);

export const DIGITS = [...'0123456789'];
export const LATIN = [...'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ'];
/** Letters whose two cases differ in little but size. */
export const CASE_TWINS = [...'ckopsuvwxyz'];
export const GREEK = words(String.raw`
  \alpha \beta \gamma \delta \epsilon \eta \theta \lambda \mu \pi \rho \sigma \tau \phi \omega \Delta \Omega`);
export const RELATIONS = words(String.raw`= < > \leq \geq \neq \approx \rightarrow \Rightarrow`);
export const OPERATORS = words(String.raw`+ - \times \div \pm \cdot /`);
const MARKS = words(
  String.raw`( ) [ ] \{ \} | . , : ; ! ' \% \circ \infty \partial \therefore \sqrt \int \sum`,
);

/** Letters of a common word that were written without lifting the pen, and so are one symbol. */
export const JOINED = words('si in sin co os cos ta an tan lo og log ln li im lim or so le et let');

/** Any other joined-up letters. */
export const SCRAWL = '\\ldots';

/** What a symbol can be. The networks' outputs are in this order. */
export const LABELS: readonly string[] = [
  ...DIGITS,
  ...LATIN,
  ...GREEK,
  ...RELATIONS,
  ...OPERATORS,
  ...MARKS,
  ...JOINED,
  SCRAWL,
];
export const LABEL_INDEX: ReadonlyMap<string, number> = new Map(LABELS.map((label, index) => [label, index]));

/** Longest first, so that `cosh` is not taken for `cos h`. */
export const FUNCTIONS = words('arcsin arccos arctan sinh cosh tanh sin cos tan sec csc cot log lim exp ln');
export const SHORT_WORDS = words('when then and let for but or so if');

export const LINE_KINDS = ['maths', 'prose', 'code'] as const;
export type LineKind = (typeof LINE_KINDS)[number];

export const isLetters = (label: string): boolean => /^[a-z]+$/i.test(label);
