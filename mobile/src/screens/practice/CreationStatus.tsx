import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import { failureCodeOf } from '../../api/failure';
import { useAllowance } from '../../app/allowance/useAllowance';
import type { CreationState } from '../../app/practice/useCreation';
import { useWorkspace } from '../../app/workspace/workspace';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { FailureNotice } from '../../components/FailureNotice';
import { LimitNotice } from '../../components/LimitNotice';
import { TutorBubble } from '../../components/TutorBubble';
import { colors } from '../../lib/theme';
import { UploadProgress } from './UploadProgress';

export function Waiting({ sourceId, message }: { sourceId: string; message: string }): ReactElement {
  const { t } = useTranslation('practice');
  const share = useStore(useWorkspace().uploads.store, (uploads) => uploads[sourceId]?.share);
  return (
    <>
      <View role="status">
        <TutorBubble stacked mood="thinking">
          <AppText variant="heading" centered>
            {share === undefined ? message : t('upload.again')}
          </AppText>
          <AppText variant="small" color="secondary" centered>
            {t('generate.waitingHint')}
          </AppText>
        </TutorBubble>
      </View>
      {share === undefined ? (
        <ActivityIndicator aria-hidden color={colors.strong} />
      ) : (
        <UploadProgress share={share} />
      )}
    </>
  );
}

/** Why nothing was made: a refusal, a failure or a spent allowance. */
export function CreationSetback<Input>({
  creation,
  onLeave,
}: {
  creation: CreationState<Input>;
  onLeave: () => void;
}): ReactElement {
  const { t } = useTranslation('practice');
  const { refusal, error, retry } = creation;
  const saidByLimitNotice = useAllowance('creations')?.spent && failureCodeOf(error) === 'limit_reached';
  return (
    <>
      {refusal !== undefined && <Banner tone="warning" message={t('generate.refused', { refusal })} />}
      {error !== undefined && !saidByLimitNotice && <FailureNotice error={error} onRetry={retry} />}
      <LimitNotice kind="creations" onLeave={onLeave} />
    </>
  );
}
