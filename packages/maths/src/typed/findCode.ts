import type { Found } from './segment';

const FENCE = /^\s*(`{3,}(?=[^`]*$)|~{3,})/;

/** Lines that are code wherever they stand. */
const CERTAIN = [
  /^(?:async )?def \w+ ?\(/,
  /^class \w+(?:\([\w, .]*\))? ?(?::$|\{|extends |implements )/,
  /^(?:export )?(?:async )?(?:function\*?|func|fn) ?\w* ?\(.*\{/,
  /^(?:const|var) [\w[{][^=]{0,60}= ?\S/,
  /^let (?:mut )?\w+ ?=.*;$/,
  /^(?:import [\w.]+(?: as \w+)?;?$|import .* from ['"]|from [\w.]+ import |#include ?[<"]|using namespace )/,
  /^(?:(?:public|private|protected|static) ){1,3}[\w<>[\]]+ \w+ ?[({=;]/,
  /^(?:int|void|float|double|char|bool|boolean|long|String|auto)[*[\]]{0,3} \*?\w+(?:\[\w*\])? ?[(=;].*[;{)]$/,
  /^(?:for|while|if|switch) ?\(.*\) ?\{$/,
  /^for ?\([^;]*;[^;]*;/,
  /^for \w+(?:, ?\w+)? in [\w.]+(?:[([].*)?:$/,
  /^(?:print|printf|println|console\.log|System\.out\.print\w*)\(/,
  /^(?:>>> |SELECT .* FROM |SELECT [\w*]|CREATE TABLE |INSERT INTO )/,
];

/** Lines that are code when they stand next to some. */
const LIKELY = [
  /^(?:return|else|elif|try|except|finally|break|continue|pass|end|case)\b/,
  /^(?:FROM|WHERE|JOIN|GROUP BY|ORDER BY|HAVING|VALUES|LIMIT) /,
  /^(?:if|while|for|with) .*:$/,
  /^[A-Za-z_][\w.[\]]*(?:, ?\w+){0,4} ?[-+*/%]?= ?\S/,
  /^[A-Za-z_][\w.]*\(.*\)$/,
  /^(?:[})\]]|\/\/|\/\*|@\w)/,
  /[;{]$/,
];

/** Longer lines are judged by their start, which bounds the work of the patterns. */
const LONGEST_LINE = 200;

interface Line {
  start: number;
  text: string;
}

function linesOf(text: string): Line[] {
  let start = 0;
  return text.split('\n').map((line) => {
    start += line.length + 1;
    return { start: start - line.length - 1, text: line };
  });
}

function block(text: string, first: Line, last: Line, code?: string): Found {
  const source = text.slice(first.start, last.start + last.text.length);
  return { start: first.start, segment: { kind: 'code', source, code: code ?? source, block: true } };
}

/** Code between fences. A fence that is never closed runs to the end, as in Markdown. */
export function findFencedCode(text: string): Found[] {
  const lines = linesOf(text);
  const found: Found[] = [];
  for (let at = 0; at < lines.length; at++) {
    const first = lines[at] as Line;
    const fence = FENCE.exec(first.text)?.[1];
    if (!fence) continue;
    const body: string[] = [];
    while (++at < lines.length && !lines[at]?.text.trim().startsWith(fence)) body.push(lines[at]?.text ?? '');
    found.push(block(text, first, lines[Math.min(at, lines.length - 1)] as Line, body.join('\n')));
  }
  return found;
}

type Likelihood = 'certain' | 'likely' | 'indented' | 'blank' | 'prose';

function judge(line: string, next: string): Likelihood {
  const text = line.trim().slice(0, LONGEST_LINE);
  if (!text) return 'blank';
  if (CERTAIN.some((pattern) => pattern.test(text))) return 'certain';
  const opensBlock = /^(?:if|while|for|with) .*:$/.test(text) && /^\s{2,}[a-z_]/.test(next);
  if (opensBlock) return 'certain';
  if (LIKELY.some((pattern) => pattern.test(text))) return 'likely';
  return /^(?:\t|\s{2})/.test(line) ? 'indented' : 'prose';
}

/** Code that was pasted without fences: a run of code-like lines of which one is unmistakable. */
export function findBareCode(text: string): Found[] {
  const lines = linesOf(text);
  const found: Found[] = [];
  let run: { first: Line; last: Line; certain: boolean } | undefined;
  const close = (): void => {
    if (run?.certain) found.push(block(text, run.first, run.last));
    run = undefined;
  };
  lines.forEach((line, at) => {
    const likelihood = judge(line.text, lines[at + 1]?.text ?? '');
    if (likelihood === 'prose') close();
    else if (likelihood !== 'blank' && (run || likelihood !== 'indented')) {
      run = { first: run?.first ?? line, last: line, certain: run?.certain || likelihood === 'certain' };
    }
  });
  close();
  return found;
}
