import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotebookSession } from '../../app/notebook/NotebookContext';
import { editSession } from '../../app/sessions/changes';
import { Banner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { MathLine } from '../../components/richText';
import { MathsField } from './readings/MathsField';

/** Takes the book's answer, which later checks compare the student's with. A blank one removes it. */
export function AnswerKeyDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('tutor');
  const session = useNotebookSession();
  const [text, setText] = useState(session.answerKey ?? '');
  const saving = useMutation({
    mutationFn: () => editSession(session.id, { answerKey: text.trim() || null }),
    onSuccess: onClose,
  });
  return (
    <ConfirmDialog
      visible
      title={t('answerKey.title')}
      message={t('answerKey.intro')}
      confirmLabel={t('answerKey.save')}
      busy={saving.isPending}
      onClose={onClose}
      onConfirm={() => saving.mutate()}
    >
      <MathsField
        active
        label={t('answerKey.field')}
        text={text}
        onChange={setText}
        onEnter={() => saving.mutate()}
      />
      {text.trim() !== '' && <MathLine text={text} color="strong" />}
      {saving.isError && <Banner tone="danger" message={t('notStored')} />}
    </ConfirmDialog>
  );
}
