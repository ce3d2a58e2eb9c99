import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAllowance } from '../../../app/allowance/useAllowance';
import type { WorkingLine } from '../../../app/reading/workingLines';
import type { Question } from '../../../app/tutor/prepareRequest';
import { useTutorActions } from '../../../app/tutor/useTutorActions';
import { useTyping } from '../../../app/tutor/useTyping';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { MathLine } from '../../../components/richText';
import { colors, space } from '../../../lib/theme';
import { InkPicture } from './InkPicture';
import { MathsField } from './MathsField';
import { ReaderNotice } from './ReaderNotice';

function InkAndPreview({ line: { id, strokes, text } }: { line: WorkingLine }) {
  const preview = useDeferredValue(text);
  return (
    <View style={styles.beside}>
      <InkPicture line={id} strokes={strokes} />
      {preview.trim() !== '' && <MathLine text={preview} color="strong" />}
    </View>
  );
}

interface Props {
  pageId: string;
  question: Question;
  onClose: () => void;
}

/** A field for each line of a page, which starts from its reading. */
export function TypeDialog({ pageId, question, onClose }: Props): ReactElement {
  const { t } = useTranslation('tutor');
  const { send } = useTutorActions();
  const spent = useAllowance('checks')?.spent;
  const { lines, change, addLine, failed } = useTyping(pageId);
  const [activeId, setActiveId] = useState<number>();

  function goTo(id: number) {
    if (!lines || (id > lines.length && !addLine)) return;
    if (id > lines.length) addLine?.();
    setActiveId(id);
  }

  return (
    <ConfirmDialog
      visible
      title={t('lines.typeTitle')}
      message={t('lines.typeIntro')}
      confirmLabel={t('send')}
      confirmDisabled={spent || !lines?.some(({ text }) => text.trim())}
      onClose={onClose}
      onConfirm={() => {
        onClose();
        void send(question);
      }}
    >
      <ReaderNotice />
      {!lines && <ActivityIndicator aria-label={t('reading')} color={colors.strong} />}
      {lines?.map((line) => (
        <View key={line.key} style={styles.field}>
          <InkAndPreview line={line} />
          <MathsField
            label={t('line', { line: line.id })}
            text={line.text}
            active={line.id === activeId}
            onChange={(text) => change(line, { text })}
            onFocus={() => setActiveId(line.id)}
            onEnter={() => (line.text.trim() || line.id < lines.length) && goTo(line.id + 1)}
          />
          {line.strokes.length > 0 && (line.id === activeId || line.ignored) && (
            <Chip
              role="checkbox"
              label={t('lines.ignore', { line: line.id })}
              chosen={line.ignored}
              style={styles.ignore}
              onPress={() => change(line, { ignored: !line.ignored })}
            />
          )}
        </View>
      ))}
      {lines && addLine && (
        <Button
          compact
          kind="secondary"
          icon={Plus}
          label={t('lines.add')}
          onPress={() => goTo(lines.length + 1)}
        />
      )}
      {failed && <Banner tone="danger" message={t('notStored')} />}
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
  ignore: { alignSelf: 'flex-end' },
});
