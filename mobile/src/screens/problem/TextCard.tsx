import { LIMITS } from '@whiteboard/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { Caret } from '../../components/mathsKeys/useCaret';
import { RichText } from '../../components/richText';
import { TextField } from '../../components/TextField';
import { colors, space } from '../../lib/theme';
import { useFormFactor } from '../../lib/useFormFactor';
import type { ProblemForm } from './useProblemForm';

const FIELD_HEIGHT = { phone: 116, tablet: 180 };

/** The problem's field, with its counter and its live preview. */
export function TextCard({ form, caret }: { form: ProblemForm; caret: Caret }): ReactElement {
  const { t } = useTranslation('problem');
  const { isTablet, textZoom } = useFormFactor();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.fields.control, name: 'text' });
  const limit = LIMITS.problemLength;
  const previewTooLong = form.settledText.length > limit;
  return (
    <Card>
      {/* No maxLength, which would cut a paste short without a word; no autocorrect, which rewrites maths. */}
      <TextField
        multiline
        ref={ref}
        label={t('problem')}
        placeholder={t('placeholder')}
        value={value}
        onChangeText={onChange}
        error={fieldState.error?.message}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        style={{ height: FIELD_HEIGHT[isTablet ? 'tablet' : 'phone'] * Math.min(textZoom, 1.5) }}
        {...caret.inputProps}
      />
      <View style={styles.notes}>
        <AppText variant="caption" color="muted">
          {t('formats')}
        </AppText>
        <AppText variant="badge" color={value.length > limit ? 'danger' : 'muted'}>
          {t('counter', { length: value.length, limit })}
        </AppText>
      </View>
      <View role="region" aria-label={t('preview')} style={styles.preview}>
        <AppText variant="label" color="secondary">
          {t('preview')}
        </AppText>
        {form.settledText.trim() && !previewTooLong ? (
          <RichText text={form.settledText} />
        ) : (
          <AppText variant="small" color="muted">
            {t(previewTooLong ? 'previewTooLong' : 'previewEmpty')}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
    marginTop: -space.xs,
  },
  preview: { gap: space.xs, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.border },
});
