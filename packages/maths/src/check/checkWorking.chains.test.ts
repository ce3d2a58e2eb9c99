import { describe, expect, it } from 'vitest';
import { ALL_CHAINS } from '../../test';
import { checkWorking } from './checkWorking';

const MARK = /^([✗✓?]) /;
const VERDICTS = { '✓': /^(?:right|follows)$/, '?': /^unchecked$/ } as const;

describe.each(Object.entries(ALL_CHAINS))('%s', (_kind, rows) => {
  it.each(rows.trim().split(/\n\s*/))('%s', (row) => {
    const [working = '', problem] = row.split(' :: ').reverse();
    const marked = working.split(' ;; ');
    const marks = marked.map((line) => MARK.exec(line)?.[1]);
    const check = checkWorking({ problem, lines: marked.map((line) => ({ text: line.replace(MARK, '') })) });

    expect(check.firstWrong ?? -1, check.lines[check.firstWrong ?? 0]?.counterexample).toBe(
      marks.indexOf('✗'),
    );
    marks.forEach((mark, at) => {
      if (mark === '✗')
        expect(check.lines[at]?.counterexample).toMatch(/^[A-Z$](?!.*(?:NaN|undefined)).*\.$/);
      if (mark === '✓' || mark === '?') expect(check.lines[at]?.verdict, marked[at]).toMatch(VERDICTS[mark]);
    });
  });
});
