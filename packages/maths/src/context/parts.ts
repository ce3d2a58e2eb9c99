export interface ProblemParts {
  /** What all the parts share. */
  stem: string;
  parts: { label: string; text: string }[];
}

const LABEL =
  /(?<=^|[\s:;.,])(?:\(([a-h]|[ivx]{1,4})\)|([a-h]|[ivx]{1,4})\)|([ⓐ-ⓩ]))(?=[\s$])|(?<=^|\n)([a-h1-9])[.)](?=\s)/g;
const SEQUENCES = ['a b c d e f g h', 'i ii iii iv v vi vii viii', '1 2 3 4 5 6 7 8 9'].map((labels) =>
  labels.split(' '),
);

/** Labels count only in their order, from (a) or (i) on, and where there are two at least. */
export function partsOfProblem(problem: string): ProblemParts {
  const found = [...problem.matchAll(LABEL)]
    .filter(
      ({ 2: unopened, index }) =>
        !unopened || !/\([^()]*$/.test(problem.slice(Math.max(0, index - 60), index)),
    )
    .map((match) => ({
      label: (match.slice(1).find(Boolean) ?? '').normalize('NFKC'),
      start: match.index,
      end: match.index + match[0].length,
    }));
  for (const sequence of SEQUENCES) {
    const labels = found.reduce<typeof found>(
      (kept, next) => (next.label === sequence[kept.length] ? [...kept, next] : kept),
      [],
    );
    if (labels.length < 2) continue;
    return {
      stem: problem.slice(0, labels[0]?.start),
      parts: labels.map(({ label, end }, at) => ({ label, text: problem.slice(end, labels[at + 1]?.start) })),
    };
  }
  return { stem: problem, parts: [] };
}
