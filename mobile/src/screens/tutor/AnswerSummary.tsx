import type { AnswerState, Feedback } from '@whiteboard/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { Tone } from '../../lib/theme';

const TONES: Record<AnswerState, Tone> = {
  right: 'success',
  wrong: 'danger',
  unfinished: 'info',
  unconfirmed: 'neutral',
};

/** Whether the final answer is right, for each part of the problem. */
export function AnswerSummary({ feedback: { answer, parts } }: { feedback: Feedback }): ReactElement | null {
  const { t } = useTranslation('tutor');
  if (!answer) return null;
  if (!parts?.length) return <Banner tone={TONES[answer]} message={t(`answer.${answer}`)} />;
  return (
    <>
      {parts.map(({ label, answer: state }, index) => (
        <Banner
          key={index}
          tone={TONES[state]}
          message={t('answer.ofPart', { label, answer: t(`answer.${state}`) })}
        />
      ))}
    </>
  );
}
