import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { editSession } from '../../app/sessions/changes';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { Draft } from '../../storage/drafts';
import type { Session } from '../../storage/sessions';
import { ProblemFormScreen } from './ProblemFormScreen';
import { useProblemForm, useStoredDraft } from './useProblemForm';

interface Props {
  session: Session;
  /** The text was saved with a change, which feedback on the old text must show. */
  onTextChanged: () => Promise<void>;
  onClose: () => void;
}

/** Edits a session's problem, title and subject over its notebook. Closing it keeps the changes as a draft. */
export function ProblemEditor(props: Props): ReactElement | null {
  const draft = useStoredDraft(props.session.id);
  return draft === undefined ? null : <Editor {...props} draft={draft} />;
}

function Editor({ session, draft, onTextChanged, onClose }: Props & { draft: Draft | null }): ReactElement {
  const { t } = useTranslation(['problem', 'common']);
  const [initial] = useState({
    text: session.problemText ?? '',
    title: session.title,
    subject: session.subject,
  });
  const form = useProblemForm({
    owner: session.id,
    draft,
    initial,
    textRule: ['camera', 'image', 'drawn'].includes(session.origin) ? 'optional' : 'required',
    fallback: initial,
    async save({ text, title, subject }) {
      await editSession(session.id, { title, subject, problemText: text.trim() ? text : null });
      if (text !== initial.text) await onTextChanged();
      onClose();
    },
  });
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('edit')}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <ProblemFormScreen
          form={form}
          header={<ScreenHeader title={t('edit')} onBack={onClose} />}
          submitLabel={t('common:save')}
        />
      </SafeAreaProvider>
    </Modal>
  );
}
