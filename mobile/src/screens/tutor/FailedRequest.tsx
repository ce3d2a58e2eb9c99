import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiFailure, mayHaveBeenAnswered } from '../../api/failure';
import { useAllowance } from '../../app/allowance/useAllowance';
import { useNotebookState } from '../../app/notebook/NotebookContext';
import { isOutdated, standingOf } from '../../app/tutor/requestRules';
import { useTutorActions } from '../../app/tutor/useTutorActions';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FailureNotice } from '../../components/FailureNotice';
import type { StoredRequest } from '../../storage/tutorRequests';

/** Why a request got no reply, and what Retry would do. */
export function FailedRequest({ request }: { request: StoredRequest }): ReactElement {
  const { t } = useTranslation(['tutor', 'common']);
  const actions = useTutorActions();
  const pages = useNotebookState((state) => state.pages);
  const hasChecksAgain = useAllowance('checks')?.spent === false;
  const { errorCode, errorMessage, asked } = request;
  const code = errorCode ?? 'internal';
  const told = errorMessage === null ? undefined : { code: 'internal' as const, message: errorMessage };
  // What was sent of a deleted page is gone.
  const canRetry = asked.pageRefs.every((ref) => standingOf(ref, pages).number);
  const retry = canRetry ? () => void actions.retry(request) : undefined;
  const notes = [
    mayHaveBeenAnswered(code) && t('retry.free'),
    isOutdated(request, pages) && t('retry.changed'),
  ].filter(Boolean);
  return (
    <>
      {code === 'limit_reached' && hasChecksAgain ? (
        <Banner
          message={t('retry.hasChecks')}
          action={retry && <Button compact kind="secondary" label={t('common:retry')} onPress={retry} />}
        />
      ) : (
        <FailureNotice error={new ApiFailure(code, told)} onRetry={retry} />
      )}
      {canRetry && notes.length > 0 && (
        <AppText variant="small" color="secondary">
          {notes.join(' ')}
        </AppText>
      )}
    </>
  );
}
