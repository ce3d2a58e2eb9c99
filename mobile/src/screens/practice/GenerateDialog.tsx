import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAllowance } from '../../app/allowance/useAllowance';
import { useCreation } from '../../app/practice/useCreation';
import { useWorkspace } from '../../app/workspace/workspace';
import { AllowancePill } from '../../components/AllowancePill';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { space } from '../../lib/theme';
import type { SetOptions, ShelvedSource } from '../../storage/practice';
import { CreationSetback, Waiting } from './CreationStatus';
import { PracticeDialog } from './PracticeDialog';
import { SetFields } from './SetFields';
import { DEFAULT_OPTIONS, setFormSchema, toSetForm } from './setForm';

interface Props {
  entry: ShelvedSource;
  onClose: () => void;
}

export function GenerateDialog({ entry: { source, unanswered }, onClose }: Props): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const navigation = useNavigation();
  const { creations } = useWorkspace();
  const spent = useAllowance('creations')?.spent;
  const { control, handleSubmit } = useForm({
    defaultValues: toSetForm(unanswered ?? DEFAULT_OPTIONS),
    resolver: zodResolver(setFormSchema(source.pages ?? 0)),
  });
  const creation = useCreation(
    (options: SetOptions, signal) => creations.generateSet(source.id, options, signal),
    (setId) => {
      onClose();
      navigation.navigate('StudySet', { setId });
    },
  );

  const title = t('generate.title');
  if (creation.waiting && creation.input) {
    return (
      <PracticeDialog
        title={title}
        onClose={creation.dismiss}
        actions={<Button kind="secondary" label={t('common:cancel')} onPress={creation.dismiss} />}
      >
        <Waiting sourceId={source.id} message={t('generate.waiting', { count: creation.input.count })} />
      </PracticeDialog>
    );
  }

  return (
    <PracticeDialog
      title={title}
      onClose={onClose}
      actions={
        <ButtonRow>
          <Button kind="secondary" label={t('common:cancel')} onPress={onClose} />
          {/* The reply to an unanswered request may be paid for already, and then comes even at the limit. */}
          <Button
            label={t('generate.submit')}
            disabled={spent && !unanswered}
            onPress={() => void handleSubmit(creation.start)()}
          />
        </ButtonRow>
      }
    >
      <CreationSetback creation={creation} onLeave={onClose} />
      <AppText variant="itemTitle" numberOfLines={2}>
        {source.filename}
      </AppText>
      <SetFields control={control} pages={source.pages} />
      <View style={styles.cost}>
        <AppText variant="small" color="secondary">
          {t('generate.cost')}
        </AppText>
        <AllowancePill kind="creations" />
      </View>
    </PracticeDialog>
  );
}

const styles = StyleSheet.create({
  cost: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
