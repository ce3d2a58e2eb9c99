import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useCaret } from '../../components/mathsKeys/useCaret';
import { Screen } from '../../components/Screen';
import { space } from '../../lib/theme';
import { useFormFactor } from '../../lib/useFormFactor';
import { DetailsCard } from './DetailsCard';
import { FormFooter } from './FormFooter';
import { TextCard } from './TextCard';
import type { ProblemForm } from './useProblemForm';

interface Props {
  form: ProblemForm;
  header: ReactNode;
  /** Above the form. */
  intro?: ReactNode;
  /** Stands in place of the text field, for a problem that is not typed. */
  insteadOfText?: ReactNode;
  submitLabel: string;
  submitDisabled?: boolean;
}

/** The layout that a new problem and an edit share. */
export function ProblemFormScreen({
  form,
  header,
  intro,
  insteadOfText,
  submitLabel,
  submitDisabled,
}: Props): ReactElement {
  const { t } = useTranslation('problem');
  const { isWide } = useFormFactor();
  const { isSubmitting } = useFormState({ control: form.fields.control });
  const [discarding, setDiscarding] = useState(false);
  const caret = useCaret({
    read: () => form.fields.getValues('text'),
    write: (text) => form.fields.setValue('text', text, { shouldValidate: true }),
    focus: () => form.fields.setFocus('text'),
  });
  const footer = (
    <>
      {form.fault && <Banner tone="danger" message={t(`errors.${form.fault}`)} />}
      <FormFooter
        onKey={insteadOfText ? undefined : caret.type}
        label={submitLabel}
        busy={isSubmitting}
        disabled={submitDisabled}
        onSubmit={form.submit}
      />
    </>
  );
  return (
    <Screen scroll header={header} footer={footer}>
      {intro}
      {form.restored && !insteadOfText && (
        <Banner
          message={t('draftRestored')}
          action={
            <Button compact kind="plain" label={t('discardDraft')} onPress={() => setDiscarding(true)} />
          }
        />
      )}
      <View style={[styles.cards, isWide && styles.sideBySide]}>
        <View style={isWide && styles.main}>{insteadOfText ?? <TextCard form={form} caret={caret} />}</View>
        <View style={isWide && styles.side}>
          <DetailsCard form={form} />
        </View>
      </View>
      <ConfirmDialog
        destructive
        visible={discarding}
        title={t('discardDraftTitle')}
        message={t('discardDraftMessage')}
        confirmLabel={t('discard')}
        onClose={() => setDiscarding(false)}
        onConfirm={() => {
          form.discardDraft();
          setDiscarding(false);
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.lg },
  sideBySide: { flexDirection: 'row' },
  main: { flex: 3 },
  side: { flex: 2 },
});
