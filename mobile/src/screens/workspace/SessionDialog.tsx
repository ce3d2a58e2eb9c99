import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { editSession } from '../../app/sessions/changes';
import { currentWorkspace } from '../../app/workspace/workspace';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/TextField';
import type { SessionSummary } from '../../storage/sessionList';
import { titleSchema } from '../problem/problemRules';

export type DialogStep = 'menu' | 'rename' | 'delete';

interface Props {
  session: SessionSummary;
  step: DialogStep;
  onStep: (step: DialogStep) => void;
  onClose: () => void;
}

const renameSchema = z.object({ title: titleSchema });

/** A session's menu and what it leads to. They are one dialog, since iOS cannot open one as another closes. */
export function SessionDialog({ session, step, onStep, onClose }: Props): ReactElement {
  const { t } = useTranslation(['workspace', 'common', 'problem']);
  const form = useForm({
    mode: 'onChange',
    defaultValues: { title: session.title },
    resolver: zodResolver(renameSchema),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'title' });
  const change = useMutation({ mutationFn: (work: () => Promise<void>) => work(), onSuccess: onClose });
  const rename = form.handleSubmit(({ title }) => change.mutate(() => editSession(session.id, { title })));
  const remove = (): void => change.mutate(() => currentWorkspace().deleteSession(session.id));

  const actions = (
    <ButtonRow>
      <Button kind={step === 'menu' ? 'plain' : 'secondary'} label={t('common:cancel')} onPress={onClose} />
      {step === 'rename' && (
        <Button label={t('common:save')} busy={change.isPending} onPress={() => void rename()} />
      )}
      {step === 'delete' && (
        <Button kind="danger" label={t('common:delete')} busy={change.isPending} onPress={remove} />
      )}
    </ButtonRow>
  );
  return (
    <Dialog
      visible
      maxWidth={460}
      title={step === 'menu' ? session.title : t(`${step}Title`)}
      actions={actions}
      onClose={onClose}
    >
      {step === 'menu' && (
        <ButtonRow>
          <Button kind="secondary" icon={Pencil} label={t('rename')} onPress={() => onStep('rename')} />
          <Button
            kind="dangerOutline"
            icon={Trash}
            label={t('common:delete')}
            onPress={() => onStep('delete')}
          />
        </ButtonRow>
      )}
      {step === 'rename' && (
        <TextField
          autoFocus
          selectTextOnFocus
          label={t('problem:title')}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
          returnKeyType="done"
          onSubmitEditing={() => void rename()}
        />
      )}
      {step === 'delete' && (
        <AppText color="secondary" centered>
          {t('deleteMessage', { title: session.title })}
        </AppText>
      )}
      {change.isError && step !== 'menu' && <Banner tone="danger" message={t(`${step}Failed`)} />}
    </Dialog>
  );
}
