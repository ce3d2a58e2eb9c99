export type PassageKind = 'prose' | 'heading' | 'code' | 'table' | 'formula';

/** A paragraph, list item or other block. In a PDF it lies on one page. */
export interface Passage {
  kind: PassageKind;
  text: string;
  page?: number;
  /** Counted from 1 in a text file. Headings have no number. */
  paragraph?: number;
  /** Phrases that the author set in bold or italics. */
  stressed?: string[];
  /** Part of the cover, contents, licence, index or bibliography, from which no question comes. */
  boilerplate?: true;
}

export interface ParsedSource {
  passages: Passage[];
  pages?: number;
  paragraphs?: number;
  skippedPages?: number[];
  /** By physical page, the number printed on it where the two differ. */
  printedPages?: Record<number, string>;
}

/** Stands in a passage's text wherever extraction lost something, such as a fraction's bar. */
export const DAMAGE = '\uFFFD';

export const isDamaged = (text: string): boolean => text.includes(DAMAGE);

/** An exponent or footnote mark that was lost altogether takes its `^` with it. */
export const withoutDamageMarks = (text: string): string => text.replace(/\^\(\uFFFD+\)|\^?\uFFFD/g, '');
