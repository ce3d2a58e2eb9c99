import type { ASTNode } from 'react-native-markdown-display';
import { PLACEHOLDER, type Embedded } from './markdownSource';

export interface Span {
  kind: 'text';
  text: string;
  strong?: boolean;
  em?: boolean;
  code?: boolean;
  href?: string;
}

export type Maths = Extract<Embedded, { kind: 'maths' }>;
export type Inline = Span | Maths;
/** Text that wraps, or a formula or a listing that stands by itself. */
export type Line = Inline[] | Embedded;

type Marks = Omit<Span, 'kind' | 'text'>;

function* walk(
  node: ASTNode,
  marks: Marks,
  embedded: readonly Embedded[],
): Generator<Span | Embedded | 'break'> {
  if (node.type === 'softbreak') yield 'break';
  if (node.type === 'text') {
    for (const [at, part] of node.content.split(PLACEHOLDER).entries()) {
      const item = at % 2 === 1 ? embedded[Number(part)] : undefined;
      if (item?.kind === 'code' && !item.block) yield { kind: 'text', text: item.code, code: true };
      else if (part) yield item ?? { kind: 'text', text: part, ...marks };
    }
  }
  const inner: Marks = { ...marks };
  if (node.type === 'strong' || node.type === 'em') inner[node.type] = true;
  if (node.type === 'link') inner.href = String(node.attributes.href);
  for (const child of node.children) yield* walk(child, inner, embedded);
}

/** The lines of a Markdown paragraph, with its maths and code put back. */
export function linesOf(paragraph: ASTNode, embedded: readonly Embedded[]): Line[] {
  const lines: Line[] = [];
  let line: Inline[] = [];
  const endLine = (): void => {
    if (line.some((item) => item.kind === 'maths' || item.text.trim())) lines.push(line);
    line = [];
  };
  for (const item of walk(paragraph, {}, embedded)) {
    if (item === 'break') endLine();
    else if (item.kind === 'code' || (item.kind === 'maths' && item.display)) {
      endLine();
      lines.push(item);
    } else if (item.kind === 'text' && line.length === 0) line.push({ ...item, text: item.text.trimStart() });
    else line.push(item);
  }
  endLine();
  return lines;
}

/** The groups between which a line may wrap, so that a full stop stays with its formula. */
export function wordsOf(line: readonly Inline[]): Inline[][] {
  const words: Inline[][] = [[]];
  for (const item of line) {
    const parts: Inline[] =
      item.kind === 'maths' || item.href
        ? [item]
        : (item.text.match(/[^ ]+ *| +/g) ?? []).map((text) => ({ ...item, text }));
    for (const part of parts) {
      words[words.length - 1]?.push(part);
      if (part.kind === 'text' && part.text.endsWith(' ')) words.push([]);
    }
  }
  return words.filter((word) => word.length > 0);
}
