import type { Reference } from '@whiteboard/contract';
import { i18n } from '../../lib/i18n';

const CONTEXT_EACH_SIDE = 500;

export function referenceLabel({ page, printedPage, paragraph = 1 }: Reference): string {
  if (page === undefined) return i18n.t('practice:reference.paragraph', { paragraph });
  return printedPage && printedPage !== String(page)
    ? i18n.t('practice:reference.printedPage', { page, printedPage })
    : i18n.t('practice:reference.page', { page });
}

/** The passage around its excerpt, without its heading, and cut at a word where it is long. */
export function aroundExcerpt({ context, excerpt, heading }: Reference): { before: string; after: string } {
  const start = context.indexOf(excerpt);
  if (start < 0) return { before: '', after: '' };
  let before = context.slice(0, start);
  if (heading && before.startsWith(`${heading}\n`)) before = before.slice(heading.length).trimStart();
  let after = context.slice(start + excerpt.length);
  if (before.length > CONTEXT_EACH_SIDE) {
    before = before.slice(-CONTEXT_EACH_SIDE);
    before = `…${before.slice(before.indexOf(' ') + 1)}`;
  }
  if (after.length > CONTEXT_EACH_SIDE) {
    const lastSpace = after.lastIndexOf(' ', CONTEXT_EACH_SIDE);
    after = `${after.slice(0, lastSpace > 0 ? lastSpace : CONTEXT_EACH_SIDE)}…`;
  }
  return { before, after };
}

/** "2, 5–7" for pages 2, 5, 6 and 7. */
export function pageList(pages: readonly number[]): string {
  const runs: [number, number][] = [];
  for (const page of pages) {
    const last = runs[runs.length - 1];
    if (last?.[1] === page - 1) last[1] = page;
    else runs.push([page, page]);
  }
  return runs.map(([from, to]) => (from === to ? from : `${from}–${to}`)).join(', ');
}
