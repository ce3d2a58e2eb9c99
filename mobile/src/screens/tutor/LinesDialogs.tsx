import { useMutation, useQuery } from '@tanstack/react-query';
import { LIMITS } from '@whiteboard/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { failureCodeOf } from '../../api/failure';
import { useAllowance } from '../../app/allowance/useAllowance';
import { useNotebook } from '../../app/notebook/NotebookContext';
import { isSameLine, needsStudent, sortFeedback, type LineRef } from '../../app/tutor/feedbackLines';
import type { Question } from '../../app/tutor/prepareRequest';
import { tutorQueries } from '../../app/tutor/queries';
import { useTutor } from '../../app/tutor/tutorState';
import { useTutorActions } from '../../app/tutor/useTutorActions';
import { nextTypedKey, workingLinesOf, type WorkingLine } from '../../app/tutor/workingLines';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FailureNotice } from '../../components/FailureNotice';
import { MathLine } from '../../components/richText';
import { TextField } from '../../components/TextField';
import { space } from '../../lib/theme';
import type { StoredRequest } from '../../storage/tutorRequests';
import { saveTypedLine } from '../../storage/typedLines';
import { Handwriting } from './Handwriting';

interface FieldProps {
  line: WorkingLine;
  /** Readings to choose between. */
  choices?: string[];
  onChange: (line: WorkingLine) => void;
}

function LineField({ line, choices = [], onChange }: FieldProps) {
  const { t } = useTranslation('tutor');
  const { id, text, ignored, strokes } = line;
  return (
    <View style={styles.field}>
      <View style={styles.beside}>
        <Handwriting line={id} strokes={strokes} />
        {text.trim() !== '' && <MathLine text={text} color="strong" />}
      </View>
      <TextField
        hideLabel
        label={t('line', { line: id })}
        placeholder={t('line', { line: id })}
        value={text}
        maxLength={LIMITS.lineLength}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        onChangeText={(typed) => onChange({ ...line, text: typed })}
      />
      <View style={styles.choices}>
        {choices.map((choice) => (
          <Chip
            key={choice}
            role="button"
            label={choice}
            chosen={choice === text}
            onPress={() => onChange({ ...line, text: choice })}
          />
        ))}
        {strokes.length > 0 && (
          <Chip
            role="checkbox"
            label={t('lines.ignore', { line: id })}
            chosen={ignored}
            onPress={() => onChange({ ...line, ignored: !ignored })}
          />
        )}
      </View>
    </View>
  );
}

const withBlankLine = (lines: WorkingLine[]): WorkingLine[] => [
  ...lines,
  { id: lines.length + 1, key: nextTypedKey(lines), text: '', ignored: false, strokes: [] },
];

/** Each keystroke is stored, so closing the dialog loses nothing. */
export function TypeDialog({
  pageId,
  question,
  onClose,
}: {
  pageId: string;
  question: Question;
  onClose: () => void;
}): ReactElement | null {
  const { t } = useTranslation('tutor');
  const notebook = useNotebook();
  const { send } = useTutorActions();
  const spent = useAllowance('checks')?.spent;
  const found = useQuery({
    queryKey: ['tutor', 'working', pageId],
    queryFn: async () =>
      (await workingLinesOf(await notebook.readPage(pageId))).slice(0, LIMITS.linesPerPage),
    gcTime: 0,
    structuralSharing: false,
  });
  const [edited, setEdited] = useState<WorkingLine[]>();
  const saving = useMutation({ mutationFn: (line: WorkingLine) => saveTypedLine(pageId, line) });
  if (found.isPending) return null;
  const lines = edited ?? (found.data?.length ? found.data : withBlankLine([]));
  const change = (line: WorkingLine) => {
    setEdited(lines.map((other) => (other.key === line.key ? line : other)));
    saving.mutate(line);
  };
  return (
    <ConfirmDialog
      visible
      title={t('lines.typeTitle')}
      message={t('lines.typeIntro')}
      confirmLabel={t('send')}
      confirmDisabled={spent || !lines.some(({ text }) => text.trim())}
      onClose={onClose}
      onConfirm={() => {
        onClose();
        void send(question);
      }}
    >
      {lines.map((line) => (
        <LineField key={line.key} line={line} onChange={change} />
      ))}
      {lines.length < LIMITS.linesPerPage && (
        <Button
          compact
          kind="secondary"
          icon={Plus}
          label={t('lines.add')}
          onPress={() => setEdited(withBlankLine(lines))}
        />
      )}
      {(saving.isError || found.isError) && <Banner tone="danger" message={t('notStored')} />}
    </ConfirmDialog>
  );
}

/** Shows the chosen line with every other of its page that the tutor could not read, since rechecks are few. */
export function CorrectDialog({
  request,
  line: chosen,
  onClose,
}: {
  request: StoredRequest;
  line: LineRef;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('tutor');
  const notebook = useNotebook();
  const { requests } = useTutor();
  const { pageId } = chosen;
  const snapshot = useQuery(tutorQueries.snapshots(request.id)).data?.snapshots.find(
    (each) => each.pageId === pageId,
  );
  const [edits, setEdits] = useState<Record<number, WorkingLine>>({});
  const offered = sortFeedback(request).lines.filter(
    (line) => isSameLine(line, chosen) || (line.pageId === pageId && needsStudent(line)),
  );
  const rechecking = useMutation({
    async mutationFn(lines: WorkingLine[]) {
      for (const line of lines) await saveTypedLine(pageId, line);
      const corrections = lines.map(({ id, text, ignored }) => ({
        pageId,
        id,
        text: text.trim() ? text : undefined,
        ignore: ignored || !text.trim(),
      }));
      await requests.recheck(notebook, request, corrections);
    },
    onSuccess: onClose,
  });
  const code = rechecking.isError ? failureCodeOf(rechecking.error) : undefined;
  const expired = code === 'not_found' || code === 'recheck_limit';
  return (
    <ConfirmDialog
      visible
      title={t('lines.correctTitle')}
      message={t('lines.correctIntro')}
      confirmLabel={t('lines.again')}
      busy={rechecking.isPending}
      confirmDisabled={Object.keys(edits).length === 0}
      onClose={onClose}
      onConfirm={() => rechecking.mutate(Object.values(edits))}
    >
      {offered.map(({ lineId: id, asked, text, status, reading }) => (
        <LineField
          key={id}
          line={
            edits[id] ?? {
              id,
              key: asked.key,
              text,
              ignored: status === 'ignored',
              strokes: snapshot?.lines[id - 1] ?? [],
            }
          }
          choices={reading?.otherReading ? [text, reading.otherReading] : undefined}
          onChange={(line) => setEdits({ ...edits, [id]: line })}
        />
      ))}
      {expired && <Banner tone="warning" message={t('lines.expired')} />}
      {code && !expired && <FailureNotice error={rechecking.error} />}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  beside: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
