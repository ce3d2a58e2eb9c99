import { useMutation, useQuery } from '@tanstack/react-query';
import { LIMITS, reportRequestSchema, type ReportRequest } from '@whiteboard/contract';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { reportFeedback } from '../../api/tutor';
import { useNotebookState } from '../../app/notebook/NotebookContext';
import { replyText } from '../../app/tutor/feedbackLines';
import { pictureUri } from '../../app/tutor/pictures';
import { tutorQueries } from '../../app/tutor/queries';
import { standingOf } from '../../app/tutor/requestRules';
import { useTutorState, useTutorStore } from '../../app/tutor/tutorState';
import { useTutorActions } from '../../app/tutor/useTutorActions';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Dialog } from '../../components/Dialog';
import { FailureNotice } from '../../components/FailureNotice';
import { TextField } from '../../components/TextField';
import { notify } from '../../lib/notify';
import type { StoredRequest } from '../../storage/tutorRequests';
import { AnswerKeyDialog } from './AnswerKeyDialog';
import { ConfirmLinesDialog } from './readings/ConfirmLinesDialog';
import { TypeDialog } from './readings/TypeDialog';

interface Props {
  request: StoredRequest;
  onClose: () => void;
}

function Picture({ base64, label }: { base64: string; label: string }) {
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={{ uri: pictureUri(base64) }}
      resizeMode="contain"
      style={styles.picture}
    />
  );
}

function SeenDialog({ request, onClose }: Props) {
  const { t } = useTranslation(['tutor', 'common']);
  const pages = useNotebookState((state) => state.pages);
  const { data } = useQuery(tutorQueries.snapshots(request.id));
  return (
    <Dialog
      visible
      title={t('seen.title')}
      onClose={onClose}
      actions={<Button label={t('common:close')} onPress={onClose} />}
    >
      {data?.photo != null && <Picture base64={data.photo} label={t('seen.photo')} />}
      {data &&
        request.asked.pageRefs.map((ref, index) => {
          const { number = 0 } = standingOf(ref, pages);
          const label = t(number ? 'revision' : 'deletedPage', { number, revision: ref.revision });
          const picture = data.snapshots[index]?.picture;
          return (
            <Fragment key={ref.pageId}>
              <AppText variant="itemTitle">{label}</AppText>
              {picture ? (
                <Picture base64={picture} label={label} />
              ) : (
                <AppText color="secondary">{t(number ? 'seen.blank' : 'seen.deleted')}</AppText>
              )}
            </Fragment>
          );
        })}
    </Dialog>
  );
}

function ReportDialog({ request, onClose }: Props) {
  const { t } = useTranslation('tutor');
  const [reason, setReason] = useState<ReportRequest['reason']>('wrong');
  const [comment, setComment] = useState('');
  const { shape } = reportRequestSchema;
  const reporting = useMutation({
    mutationFn: () =>
      reportFeedback({
        requestId: request.id,
        reason,
        feedback: replyText(request).slice(0, shape.feedback.maxLength ?? undefined),
        comment: comment.trim() || undefined,
      }),
    onSuccess() {
      onClose();
      notify(t('report.thanks'), 'success');
    },
  });
  return (
    <ConfirmDialog
      visible
      title={t('report.title')}
      confirmLabel={t('report.confirm')}
      busy={reporting.isPending}
      onClose={onClose}
      onConfirm={() => reporting.mutate()}
    >
      <ChipGroup
        label={t('report.reason')}
        options={shape.reason.options.map((value) => ({ value, label: t(`report.reasons.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
      <TextField
        multiline
        label={t('report.comment')}
        value={comment}
        maxLength={LIMITS.reportCommentLength}
        onChangeText={setComment}
      />
      <Banner message={t('report.sent')} />
      {reporting.isError && <FailureNotice error={reporting.error} />}
    </ConfirmDialog>
  );
}

export function TutorDialogs(): ReactElement | null {
  const { t } = useTranslation('tutor');
  const store = useTutorStore();
  const { setMarks } = useTutorActions();
  const dialog = useTutorState((state) => state.dialog);
  const close = () => store.setState({ dialog: undefined });
  switch (dialog?.kind) {
    case undefined:
      return null;
    case 'type':
      return <TypeDialog {...dialog} onClose={close} />;
    case 'answerKey':
      return <AnswerKeyDialog onClose={close} />;
    case 'confirm':
      return <ConfirmLinesDialog {...dialog} onClose={close} />;
    case 'seen':
      return <SeenDialog {...dialog} onClose={close} />;
    case 'report':
      return <ReportDialog {...dialog} onClose={close} />;
    case 'clear':
      return (
        <ConfirmDialog
          visible
          destructive
          title={t('clear.title')}
          message={t('clear.message')}
          confirmLabel={t('clear.confirm')}
          onClose={close}
          onConfirm={() => {
            close();
            setMarks(dialog.request, 'cleared');
          }}
        />
      );
  }
}

const styles = StyleSheet.create({ picture: { width: '100%', aspectRatio: 1.2 } });
