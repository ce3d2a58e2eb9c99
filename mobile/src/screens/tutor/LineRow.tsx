import type { Stroke } from '@whiteboard/ink';
import Calculator from 'lucide-react-native/icons/calculator';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { asideKindOf, isSameLine, type FeedbackLine } from '../../app/tutor/feedbackLines';
import { feedbackOf } from '../../app/tutor/requestRules';
import { useTutorState } from '../../app/tutor/tutorState';
import { useTutorActions } from '../../app/tutor/useTutorActions';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Pill } from '../../components/Pill';
import { MathLine, RichText } from '../../components/richText';
import { Touchable } from '../../components/Touchable';
import { colors, radius, space, type Tone } from '../../lib/theme';
import type { StoredRequest } from '../../storage/tutorRequests';
import { useScrollTarget } from './panelScroll';
import { InkPicture } from './readings/InkPicture';
import { useLineName } from './readings/useLineName';

const TONES: Record<FeedbackLine['status'], Tone> = {
  right: 'success',
  follows: 'info',
  asked: 'warning',
  leftOut: 'neutral',
  wrong: 'danger',
  carried: 'warning',
  unsure: 'warning',
  unchecked: 'neutral',
  unread: 'neutral',
  ignored: 'neutral',
};

interface Props {
  request: StoredRequest;
  line: FeedbackLine;
  strokes?: readonly Stroke[];
}

/** A line as it was read, beside its handwriting, with its part of the feedback. */
export function LineRow({ request, line, strokes }: Props): ReactElement {
  const { t } = useTranslation('tutor');
  const actions = useTutorActions();
  const { lineId, reading, text, kinds, notes } = line;
  const focused = useTutorState(({ focus }) => isSameLine(line, focus));
  const row = useScrollTarget('line', focused);
  const name = useLineName(request)(line);
  const aside = line.status === 'leftOut' && asideKindOf(line);
  const status = aside ? t(`asides.${aside}`) : t(`status.${line.status}`);
  const isWords = reading?.role === 'prose' || reading?.role === 'code' || request.asked.subject === 'coding';
  const basis = reading?.by && reading.verdict !== 'unchecked' && t(`by.${reading.by}`);
  // The bubble above may say the same, but it is out of view once a line is picked out.
  const isNew = (note: string) => !feedbackOf(request)?.text.includes(note.replace(`${basis}: `, ''));
  const shownNotes = focused
    ? notes
    : kinds.includes('error') || kinds.includes('note')
      ? notes.filter(isNew)
      : [];
  const notesNameBasis = basis && shownNotes.some((note) => note.startsWith(basis));
  const correct = () => void actions.openAiDialog({ kind: 'confirm', request, line });
  return (
    <View
      ref={row}
      testID={focused ? 'focused-line' : undefined}
      style={[styles.row, focused && styles.focused]}
    >
      <View style={styles.header}>
        <Touchable
          label={t('showLine', { name, status })}
          style={styles.name}
          onPress={() => actions.showLine(line)}
        >
          <AppText variant="label">{name}</AppText>
          <Pill tone={TONES[line.status]} text={status} />
        </Touchable>
        <IconButton icon={Pencil} label={t('lines.correct', { line: lineId })} onPress={correct} />
      </View>
      <Pressable accessible={false} tabIndex={-1} style={styles.body} onPress={() => actions.showLine(line)}>
        <View style={styles.reading}>
          {strokes && <InkPicture line={lineId} strokes={strokes} />}
          {text !== '' && (isWords ? <AppText variant="small">{text}</AppText> : <MathLine text={text} />)}
        </View>
        {aside && <Button compact kind="secondary" label={t('bringBack')} onPress={correct} />}
        {shownNotes.map((note, index) => (
          <RichText key={index} variant="small" text={note} />
        ))}
        {reading?.by && basis && !notesNameBasis && (
          <Pill
            tone={reading.by === 'model' ? 'neutral' : 'info'}
            icon={reading.by === 'model' ? Sparkles : Calculator}
            text={basis}
          />
        )}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radius.field, borderWidth: 2, borderColor: colors.card, backgroundColor: colors.card },
  focused: { borderColor: colors.accent },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md },
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
  },
  body: { gap: space.sm, alignItems: 'flex-start', paddingHorizontal: space.md, paddingBottom: space.md },
  reading: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: space.sm,
    columnGap: space.xl,
  },
});
