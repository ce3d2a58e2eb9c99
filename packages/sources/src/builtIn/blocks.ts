import type { StudyPassage } from '../material/material';
import { isHousekeeping, pointsElsewhere, sentencesOf, tidy } from '../material/sentences';
import { endsSentence, LIST_MARK, startsInLowerCase, wordsOf } from '../passages/language';
import { isDamaged } from '../passages/passage';
import { topicOf, withTopic, type Draft } from './draft';
import { formulaDrafts } from './formulas';

const THEOREM =
  /^\*{0,2}(?:Theorem|Lemma|Corollary|Proposition) ?[\d.\uFFFD]{0,8}(?: ?\((?<name>[^()]{3,80})\))?[.:]?\*{0,2}(?: (?=\p{Lu}|\$)|$)/u;
const MAX_BLOCK_LENGTH = 700;
const MAX_ITEM_LENGTH = 90;

const isUsable = (text: string): boolean =>
  !isDamaged(text) && !pointsElsewhere(text) && !isHousekeeping(text);
const paragraphsOf = (passages: StudyPassage[]): string =>
  passages.map(({ text }) => tidy(text)).join('\n\n');

/** The passages after `from` that follow it without a gap, for as long as they `belong`. */
function following(
  passages: StudyPassage[],
  from: number,
  belong: (next: StudyPassage, last: StudyPassage) => boolean,
): StudyPassage[] {
  const run: StudyPassage[] = [];
  for (let index = from + 1; run.length < 15; index++) {
    const [last, next] = [passages[index - 1], passages[index]];
    if (!last || !next || next.index !== last.index + 1 || next.page !== last.page || !belong(next, last))
      break;
    run.push(next);
  }
  return run;
}

function theoremDrafts(passages: StudyPassage[], at: number, first: StudyPassage): Draft[] {
  const label = THEOREM.exec(first.text);
  if (!label) return [];
  const opening = first.text.slice(label[0].length);
  const rest = following(
    passages,
    at,
    (next, last) =>
      next.kind !== 'heading' &&
      ((last === first && !opening) || !endsSentence(last.text) || /^Then\b/.test(next.text)),
  );
  const claim = [tidy(opening), paragraphsOf(rest)].filter(Boolean).join('\n\n');
  const passage = opening ? first : rest[0];
  if (!passage || !isUsable(claim) || claim.length > MAX_BLOCK_LENGTH || !endsSentence(claim)) return [];

  const shared = { passage, excerpt: opening || passage.text };
  const after = passages[at + rest.length + 1]?.text ?? '';
  const proof = /^\*{0,2}Proof\b/.test(after) ? tidy(after).replace(/^Proof[.:]? ?|\s\uFFFD$/g, '') : '';
  const answerKey =
    proof.length > 150 && proof.length < 2000 && isUsable(proof) && endsSentence(proof) ? proof : undefined;
  const name = label.groups?.name;
  const drafts: Draft[] = [
    {
      ...shared,
      kind: 'proof',
      prompt: withTopic(passage, `Prove the following. ${claim}`),
      answerKey,
      worth: answerKey ? 0.9 : 0.7,
    },
  ];
  if (name)
    drafts.push({
      ...shared,
      kind: 'definition',
      prompt: `State this result in full: ${name}.`,
      answerKey: claim,
      worth: 0.95,
    });
  return drafts;
}

/** A heading or a lead-in with short points under it, as on a slide. */
function listDrafts(passages: StudyPassage[], at: number, lead: StudyPassage): Draft[] {
  const introduces = lead.kind === 'prose' && lead.text.endsWith(':');
  const topic = lead.kind === 'heading' && lead.heading === lead.text ? topicOf(lead) : undefined;
  const title = introduces ? tidy(sentencesOf(lead.text).at(-1) ?? '') : topic;
  if (
    !title ||
    (introduces && wordsOf(title).length < 4) ||
    !isUsable(title) ||
    /\b(?:this|these|we|our|case)\b|practice|related|links|contests|outline|agenda/i.test(title)
  )
    return [];
  const items = following(
    passages,
    at,
    ({ kind, text }) =>
      kind === 'prose' &&
      text.length < MAX_ITEM_LENGTH * (introduces ? 2 : 1) &&
      (LIST_MARK.test(text) || (!introduces && !endsSentence(text) && !text.endsWith(':'))),
  );
  const points = items
    .map(({ text }) => text.replace(LIST_MARK, ''))
    .filter((text) => isUsable(text) && wordsOf(text).length > 0);
  const passage = items.find(({ text }) => text.endsWith(points[0] ?? '\n'));
  if (!passage || points.length < 3 || points.length < 0.7 * items.length) return [];
  // The captions of a table's columns, and labelled entries, which are asked one by one.
  const after = passages[at + items.length + 1];
  const headsTable =
    after?.page === lead.page &&
    (after?.kind === 'table' || (after?.kind === 'formula' && after.text.length > 20));
  if (headsTable || points.filter((point) => point.includes(': ')).length > 1) return [];
  const wanted = points.length > 5 ? 'at least four' : `the ${points.length}`;
  const prompt = introduces
    ? `${title.slice(0, -1)} … Give ${wanted} points.`
    : `${title.replace(/\?$/, '')}: give ${wanted} points that come under this heading.`;
  const answerKey = points.map((point) => `- ${tidy(point)}`).join('\n');
  const worth = points.some(startsInLowerCase) && !introduces ? 0.3 : 0.75;
  return [{ kind: 'recall', passage, excerpt: points[0] ?? '', prompt, answerKey, worth }];
}

const CODE_TASKS: [RegExp, string][] = [
  [/^(?:An example of|Here is) (an? .{15,200}?)(?: might be| is| would be)?:$/, 'Write $1.'],
  [/^To (\w+ [^,]{10,160}), .*[.:]$/, 'Write code to $1.'],
  [
    /^(?:The following|This) (function|code|program|method|query|class) (\w+s .{10,200})[.:]$/,
    'Write the $1 that $2.',
  ],
];

/** A PDF loses the indentation of code, so only a text file's is asked about. */
function codeDrafts(passages: StudyPassage[], at: number, code: StudyPassage): Draft[] {
  if (code.kind !== 'code' || code.page || code.text.length > MAX_BLOCK_LENGTH) return [];
  const [before, after] = [passages[at - 1], passages[at + 1]];
  const fenced = `\`\`\`\n${code.text}\n\`\`\``;
  const drafts: Draft[] = [];
  for (const excerpt of before?.kind === 'prose' ? sentencesOf(before.text).slice(-2) : []) {
    const [pattern, task] = CODE_TASKS.find(([shape]) => shape.test(excerpt)) ?? [];
    if (!before || !pattern || !task || /\bthis\b/.test(excerpt)) continue;
    drafts.push({
      kind: 'exercise',
      passage: before,
      excerpt,
      prompt: tidy(excerpt.replace(pattern, task)),
      answerKey: fenced,
      worth: 0.9,
    });
  }
  const [cost = ''] = sentencesOf(after?.text ?? '');
  if (
    after &&
    cost.length < MAX_BLOCK_LENGTH &&
    /\b(?:run ?time|running time|complexity) of (?:this|the above)\b/.test(cost)
  ) {
    const prompt = `What is the running time of this code, and why?\n\n${fenced}`;
    drafts.push({
      kind: 'reason',
      passage: after,
      excerpt: cost,
      prompt,
      answerKey: tidy(cost),
      worth: 0.95,
    });
  }
  return drafts;
}

function tableDrafts(table: StudyPassage): Draft[] {
  if (table.kind !== 'table' || table.page) return [];
  const [head = '', , ...rows] = table.text.split('\n', 60);
  const cellsOf = (row: string): string[] =>
    row
      .replace(/^\||\|$/g, '')
      .split(/(?<!\\)\|/)
      .map((cell) => cell.trim());
  const [, column] = cellsOf(head).map(tidy);
  return rows.flatMap((excerpt): Draft[] => {
    const [name, value] = cellsOf(excerpt).map(tidy);
    if (!name || !value || !column || excerpt.length > MAX_BLOCK_LENGTH || !isUsable(value)) return [];
    if (/^(?:Given|You are given)\b/.test(value)) {
      return [
        {
          kind: 'exercise',
          passage: table,
          excerpt,
          prompt: `${name}. ${value}\n\nDescribe an algorithm that solves this.`,
          worth: 0.8,
        },
      ];
    }
    const telling = value.toLowerCase().includes(name.toLowerCase().slice(0, 12));
    const prompt = withTopic(table, `Give the ${column.toLowerCase()} for “${name}”.`, value);
    return [
      { kind: 'recall', passage: table, excerpt, prompt, answerKey: value, worth: telling ? 0.1 : 0.65 },
    ];
  });
}

/** Questions from theorems, lists, code and tables, which span more than a sentence. */
export function blockDrafts(passages: StudyPassage[]): Draft[] {
  return passages.flatMap((passage, at) => [
    ...theoremDrafts(passages, at, passage),
    ...listDrafts(passages, at, passage),
    ...codeDrafts(passages, at, passage),
    ...tableDrafts(passage),
    ...formulaDrafts(passage, passages[at + 1]),
  ]);
}
