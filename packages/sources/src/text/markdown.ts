import MarkdownIt from 'markdown-it';
import type { RuleBlock } from 'markdown-it/lib/parser_block.mjs';
import type Token from 'markdown-it/lib/token.mjs';
import type { Passage } from '../passages/passage';
import { isFormula, joinWrapped, measureWrapping, splitParagraphs, type Wrapping } from './unwrap';

const FRONT_MATTER =
  /^\s{0,20}(---|\+\+\+)[ \t]*\n(?=[\w"'-]+ ?[:=])[^]{0,10000}?\n(?:\1|\.\.\.)[ \t]*(?:\n|$)/;
const MAX_FORMULA_LINES = 60;
const STRESS = /(?<![\w*])(\*\*|__|\*|_)(\p{L}[^*_$`\n]{1,60})\1(?![\w*])/gu;

/** `$$ … $$` on lines of its own, which may hold blank lines and lines that look like a list. */
const displayMaths: RuleBlock = (state, start, end, silent) => {
  const lineAt = (line: number): string => state.getLines(line, line + 1, 0, false).trim();
  if (!state.src.startsWith('$$', (state.bMarks[start] ?? 0) + (state.tShift[start] ?? 0))) return false;
  for (let line = start; line < Math.min(end, start + MAX_FORMULA_LINES); line++) {
    const rest = lineAt(line).slice(line === start ? 2 : 0);
    if (!rest.includes('$$')) continue;
    if (!rest.endsWith('$$')) return false;
    if (silent) return true;
    state.push('maths', '', 0).content = state.getLines(start, line + 1, state.blkIndent, false);
    state.line = line + 1;
    return true;
  }
  return false;
};

const parser = new MarkdownIt().disable(['inline', 'text_join', 'linkify', 'replacements', 'smartquotes']);
parser.block.ruler.before('table', 'maths', displayMaths, { alt: ['paragraph', 'list', 'blockquote'] });

function prose(lines: string[]): Passage {
  const text = joinWrapped(lines);
  const stressed = [...text.matchAll(STRESS)].flatMap((match) => match[2] ?? []);
  return {
    kind: isFormula(text) ? 'formula' : 'prose',
    text,
    ...(stressed.length > 0 && { stressed }),
  };
}

/** Whether any two paragraphs follow each other, which in Markdown takes a blank line. */
const hasSpacedParagraphs = (tokens: Token[]): boolean =>
  tokens.some(
    (token, index) => token.type === 'paragraph_open' && tokens[index - 1]?.type === 'paragraph_close',
  );

function tablePassages(rows: string[], wrapping: Wrapping): Passage[] {
  // Text that follows a table without a blank line is parsed as more rows.
  const end = rows.findLastIndex((row) => row.includes('|')) + 1;
  const text = rows.slice(0, end).map((row) =>
    row
      .trim()
      .replace(/\s{2,}/g, ' ')
      .replace(/-{4,}/g, '---'),
  );
  return [{ kind: 'table', text: text.join('\n') }, ...splitParagraphs(rows.slice(end), wrapping).map(prose)];
}

export function markdownPassages(source: string): Passage[] {
  const text = source.replace(FRONT_MATTER, '');
  const lines = text.split('\n');
  const tokens = parser.parse(text, {});
  const wrapping = { ...measureWrapping(lines), spaced: hasSpacedParagraphs(tokens) };

  return tokens.flatMap((token, index): Passage[] => {
    const content = tokens[index + 1]?.content ?? '';
    switch (token.type) {
      case 'heading_open':
        return content ? [{ kind: 'heading', text: joinWrapped(content.split('\n')) }] : [];
      case 'paragraph_open': {
        if (content.startsWith('<!--') && content.endsWith('-->')) return [];
        const item = tokens[index - 1]?.type === 'list_item_open' ? tokens[index - 1] : undefined;
        const own = `${item ? `${item.info}${item.info ? item.markup : '-'} ` : ''}${content}`.split('\n');
        return (wrapping.spaced ? [own] : splitParagraphs(own, wrapping)).map(prose);
      }
      case 'fence':
      case 'code_block': {
        const code = token.content.split('\n').map((line) => line.trimEnd());
        return [{ kind: 'code', text: code.join('\n').trimEnd() }].filter((block) => block.text) as Passage[];
      }
      case 'maths':
        return [{ kind: 'formula', text: joinWrapped(token.content.split('\n')) }];
      case 'table_open':
        return tablePassages(lines.slice(...(token.map ?? [0, 0])), wrapping);
      default:
        return [];
    }
  });
}
