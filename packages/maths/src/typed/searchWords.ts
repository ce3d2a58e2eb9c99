/**
 * The distinct words of a text, as they are stored for search and looked for. Case, accents, and the ways of writing a
 * power do not count, so "x^2+3" finds "x² + 3". SQLite by itself folds the case of ASCII letters only.
 */
export function searchWordsOf(text: string): string[] {
  const words = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f^{}$\\]/g, '')
    .replace(/[−‐-―]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[\s\0]+/g, ' ')
    .replace(/ ?([-+*/=<>]) ?/g, '$1')
    .split(' ');
  return [...new Set(words)].filter(Boolean);
}
