import { splitText, type Segment } from '@whiteboard/maths/typed';

export type Embedded = Exclude<Segment, { kind: 'prose' }>;

/** Private-use characters around an index stand in for maths and code, which Markdown would mangle. */
export const PLACEHOLDER = /\ue000(\d+)\ue001/;

/** Escapes what Markdown would change the meaning of. */
function protect(prose: string): string {
  return prose
    .replace(/[\ue000\ue001]/g, '\ufffd')
    .replace(/\\(?=[()[\]{}\\,;])/g, '\\\\')
    .replace(/(?<=[\w)])\*+(?=[\w(])|(?<=\b)__(?=\w)/g, (marks) => marks.replace(/./g, '\\$&'));
}

export function toMarkdown(text: string): { markdown: string; embedded: Embedded[] } {
  const embedded: Embedded[] = [];
  const markdown = splitText(text)
    .map((segment) =>
      segment.kind === 'prose' ? protect(segment.source) : `\ue000${embedded.push(segment) - 1}\ue001`,
    )
    .join('')
    // Markdown would renumber questions 3 and 7 as 3 and 4, and take a plus sign for a bullet.
    .replace(/^([ \t>*-]*\d{1,9})([.)])(?=\s|$)/gm, '$1\\$2')
    .replace(/^([ \t]*)\+(?=\s)/gm, '$1\\+');
  return { markdown, embedded };
}
