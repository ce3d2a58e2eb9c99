import PenLine from 'lucide-react-native/icons/pen-line';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { LineRef } from '../../../app/tutor/feedbackLines';
import {
  hasExpired,
  useConfirmation,
  type Answer,
  type DoubtfulLine,
} from '../../../app/tutor/useConfirmation';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { FailureNotice } from '../../../components/FailureNotice';
import { MathLine } from '../../../components/richText';
import { colors, radius, space } from '../../../lib/theme';
import type { StoredRequest } from '../../../storage/tutorRequests';
import { DoubtCard } from './DoubtCard';
import { useLineName } from './useLineName';

const WIDTH = 720;

function Answered({ name, answer, onChange }: { name: string; answer: Answer; onChange?: () => void }) {
  const { t } = useTranslation('tutor');
  return (
    <View role="group" aria-label={name} style={styles.answered}>
      <PenLine size={20} color={colors.strong} />
      <View style={styles.answer}>
        <AppText variant="label" color="strong">
          {name}
        </AppText>
        {answer.text ? (
          <MathLine text={answer.text} />
        ) : (
          <AppText variant="small">{t('status.ignored')}</AppText>
        )}
      </View>
      <Button compact kind="plain" label={t('confirm.change')} disabled={!onChange} onPress={onChange} />
    </View>
  );
}

interface Props {
  request: StoredRequest;
  /** A line that the student wants to correct, beside any that the tutor asked about. */
  line?: LineRef;
  onClose: () => void;
}

/** Asks about every doubtful line in one view. The last answer sends them all, for free. */
export function ConfirmLinesDialog({ request, line: picked, onClose }: Props): ReactElement {
  const { t } = useTranslation(['tutor', 'common']);
  const nameOf = useLineName(request);
  const { lines, answerOf, answer, isSending, error, retry } = useConfirmation(request, picked);
  const [typing, setTyping] = useState<DoubtfulLine>();
  const [takenBack, setTakenBack] = useState<{ line: DoubtfulLine; answer: Answer }>();
  const expired = hasExpired(error);

  function give(line: DoubtfulLine, given: Answer, byEnter?: boolean) {
    setTyping(byEnter ? lines?.find((other) => other !== line && !answerOf(other)) : undefined);
    answer(line, given);
  }

  function takeBack(line: DoubtfulLine, given: Answer) {
    setTakenBack({ line, answer: given });
    answer(line, undefined);
  }

  return (
    <Dialog visible closable title={t('confirm.title')} maxWidth={WIDTH} onClose={onClose}>
      <AppText variant="small" color="secondary" centered>
        {t('confirm.intro')}
      </AppText>
      {lines?.map((line, index) => {
        const given = answerOf(line);
        return (
          <Fragment key={`${line.lineId} ${line.pageId}`}>
            {index > 0 && !given && !answerOf(lines[index - 1]!) && <View style={styles.rule} />}
            {given ? (
              <Answered
                name={nameOf(line)}
                answer={given}
                onChange={isSending ? undefined : () => takeBack(line, given)}
              />
            ) : (
              <DoubtCard
                name={nameOf(line)}
                place={{ number: index + 1, of: lines.length }}
                line={line}
                earlier={takenBack?.line === line ? takenBack.answer : undefined}
                typing={typing === line || (line.strokes.length === 0 && !typing && index === 0)}
                onTyping={(on) => setTyping(on ? line : undefined)}
                onAnswer={(each, byEnter) => give(line, each, byEnter)}
              />
            )}
          </Fragment>
        );
      })}
      {(isSending || (!lines && error == null)) && (
        <ActivityIndicator aria-label={t('waiting')} color={colors.strong} style={styles.waiting} />
      )}
      {expired && <Banner tone="warning" message={t('confirm.expired')} />}
      {error != null && !expired && <FailureNotice error={error} onRetry={retry} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  answered: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.tint,
  },
  answer: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    paddingVertical: space.sm,
  },
  rule: { height: 1, backgroundColor: colors.border },
  waiting: { padding: space.md },
});
