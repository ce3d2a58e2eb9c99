import { LIMITS } from '@whiteboard/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle-question-mark';
import Send from 'lucide-react-native/icons/send';
import { use, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAllowance } from '../../app/allowance/useAllowance';
import { useNotebookState } from '../../app/notebook/NotebookContext';
import { askedPageOf } from '../../app/tutor/requestRules';
import { useDraft, useTutorState } from '../../app/tutor/tutorState';
import { useTutorActions } from '../../app/tutor/useTutorActions';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import type { StoredRequest } from '../../storage/tutorRequests';
import { PanelInSheet } from './panelScroll';

/** A question about a reply. The tutor gets the conversation so far with it. */
export function AskBack({ request }: { request: StoredRequest }): ReactElement {
  const { t } = useTranslation('tutor');
  const { send } = useTutorActions();
  const inSheet = use(PanelInSheet);
  const busy = useTutorState((state) => state.busy);
  const spent = useAllowance('checks')?.spent;
  const [ask, setAsk] = useDraft(request.id);
  const [justOpened, setJustOpened] = useState(false);
  const pageId = useNotebookState(({ pages, currentPageId }) =>
    askedPageOf(request, currentPageId)
      ? currentPageId
      : (pages.find(({ id }) => askedPageOf(request, id))?.id ?? currentPageId),
  );
  if (!ask && !justOpened) {
    return (
      <Button
        compact
        kind="secondary"
        icon={MessageCircle}
        label={t('askBack.open')}
        disabled={spent}
        onPress={() => setJustOpened(true)}
      />
    );
  }
  const canSend = Boolean(ask?.trim()) && !busy && !spent;
  async function submit() {
    if (canSend && (await send({ mode: 'explain', pageIds: [pageId], ask, replyTo: request })))
      setAsk(undefined);
  }
  return (
    <>
      <TextField
        autoFocus={justOpened}
        inSheet={inSheet}
        label={t('askBack.field')}
        hint={t('askBack.cost')}
        value={ask ?? ''}
        maxLength={LIMITS.askLength}
        returnKeyType="send"
        onChangeText={setAsk}
        onSubmitEditing={() => void submit()}
      />
      <Button
        compact
        icon={Send}
        label={t('askBack.send')}
        disabled={!canSend}
        onPress={() => void submit()}
      />
    </>
  );
}
