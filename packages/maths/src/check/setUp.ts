import { readContext, type Context } from '../context/context';
import { partsOfProblem } from '../context/parts';
import { MATHS_LIMITS } from '../limits';
import { understand, type Understanding } from '../topics/understand';
import { keyTargets } from './bookKey';
import type { Section, Working } from './sections';

/** What a section of working is judged against. */
export interface SetUp {
  context: Context;
  model: Understanding;
  /** The label of the problem's part that it answers. */
  label?: string;
  /** It shares nothing with the other parts, so a slip in one of them cannot reach it. */
  independent: boolean;
  /** How many parts the problem has, where this is one of them. */
  partCount?: number;
  /** The targets are the book's answer. */
  keyed?: boolean;
}

/** Working that does not say which part it is on may be on any, so it is wrong only if it fits none. */
function onAnyPart(whole: Context, parts: readonly Context[]): SetUp {
  const models = parts.map(understand);
  const isCovered = models.every(({ targets }) => targets.length > 0);
  const model: Understanding = {
    ...models[0],
    scenes: models.flatMap(({ scenes }) =>
      scenes.map((scene) => ({ ...scene, firm: scene.firm && isCovered })),
    ),
    targets: !isCovered
      ? []
      : models.flatMap(({ targets }) =>
          targets.map(({ assess }) => ({
            assess: (working) =>
              ((found) => (found.state === 'missed' ? { state: 'open' } : found))(assess(working)),
          })),
        ),
    judge: undefined,
  };
  return { context: { ...whole, direct: false }, model, independent: false };
}

function setUpFor(section: Section, sections: readonly Section[], { context: assumptions }: Working): SetUp {
  const problem = (section.problem?.length ?? 0) > MATHS_LIMITS.textLength ? '' : (section.problem ?? '');
  const { stem, parts } = partsOfProblem(problem);
  const own = section.lines.map(({ written }) => written);
  const read = (part?: string, shared = stem, lines = own): Context =>
    readContext({ stem: shared, part, lines, assumptions });
  const next = sections[sections.indexOf(section) + 1];
  const label =
    section.label ??
    (!section.laterPart && next?.label === parts[1]?.label && next ? parts[0]?.label : undefined);
  const at = parts.findIndex((part) => part.label === label);
  if (at < 0 && parts.length > 0 && !section.laterPart)
    return onAnyPart(
      read(undefined, problem),
      parts.map(({ text }) => read(text)),
    );
  if (at < 0) {
    const context = read(undefined, problem);
    const isWhole = !section.laterPart && parts.length === 0;
    return isWhole
      ? { context, model: understand(context), label: section.label, independent: true }
      : {
          context: { ...context, direct: false },
          model: { scenes: [], targets: [] },
          label: section.label,
          independent: problem === '',
        };
  }
  const text = parts[at]?.text ?? '';
  const alone = read(text);
  const usesEarlier = /\b(?:hence|this|that|it|its|these|your (?:answer|result)|there|part \()/i.test(
    text.replace(/(?:such|show|given) that/gi, ''),
  );
  const hasOwnMaths = alone.stated.some((one) => one.own);
  const independent =
    hasOwnMaths &&
    !usesEarlier &&
    alone.stated.every((one) => one.own) &&
    !/\d/.test(stem.replace(/^\W*\w*\d+/, ''));
  // A part with no maths anywhere else goes on from the one before.
  const context = alone.stated.length > 0 || at === 0 ? alone : read(text, `${stem} ${parts[at - 1]?.text}`);
  return {
    context: independent || at === 0 ? context : { ...context, direct: false },
    model: understand(context),
    label,
    independent,
    partCount: parts.length,
  };
}

export function setUp(section: Section, sections: readonly Section[], working: Working): SetUp {
  const own = setUpFor(section, sections, working);
  const doubt = own.model.unsure
    ? { scenes: own.model.scenes.map((scene) => ({ ...scene, firm: false, fixes: undefined })) }
    : undefined;
  const fromKey =
    working.key && section === sections.findLast(({ label }) => label === section.label)
      ? keyTargets(working.key, own.label, section === sections.at(-1))
      : undefined;
  const starts = own.model.targets.flatMap(({ start }) => start ?? []);
  return {
    ...own,
    keyed: fromKey !== undefined,
    model: {
      ...own.model,
      ...doubt,
      ...(fromKey && {
        unsure: false,
        targets: fromKey.map((target, at) => ({ ...target, start: starts[at] })),
      }),
    },
  };
}

/** A problem read by itself. */
export function setUpProblem(problem: string | undefined): SetUp {
  const section = { problem, laterPart: false, lines: [] };
  return setUp(section, [section], { lines: [] });
}
