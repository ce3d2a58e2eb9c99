/** What copying may change without changing the meaning: spacing, quotation marks and Markdown's stress. */
const IGNORED = /[\s"'`‘’“”„«»*_$]/gu;

/** A form of a text for comparing it with another, never for showing it. */
export function comparable(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(/[‐-―−]/g, '-')
    .replaceAll('ς', 'σ');
}

/** The stretch of `text` that `quote` copies, exactly as `text` has it. */
export function findQuote(text: string, quote: string): string | undefined {
  const wanted = comparable(quote);
  if (!wanted) return undefined;
  if (text.includes(quote.trim())) return quote.trim();
  if (!comparable(text).includes(wanted)) return undefined;

  let folded = '';
  let offset = 0;
  const spans: [start: number, end: number][] = [];
  for (const character of text) {
    folded += comparable(character);
    while (spans.length < folded.length) spans.push([offset, offset + character.length]);
    offset += character.length;
  }
  const at = folded.indexOf(wanted);
  return at < 0 ? undefined : text.slice(spans[at]?.[0], spans[at + wanted.length - 1]?.[1]);
}
