import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { useNotebook, useNotebookSession } from '../../app/notebook/NotebookContext';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Pill } from '../../components/Pill';
import { RichText } from '../../components/richText';
import { SUBJECT_ICONS } from '../../data/subjectIcons';
import { colors, radius, space } from '../../lib/theme';
import { useFormFactor } from '../../lib/useFormFactor';
import { ProblemEditor } from './ProblemEditor';

/** Not the card's own state, since the card moves and remounts when the device is turned. */
const useEditing = create<{ sessionId?: string }>(() => ({}));
const closeEditor = (): void => useEditing.setState({ sessionId: undefined });

/** The open session's problem, which stays in view while the student writes. */
export function ProblemCard(): ReactElement {
  const { t } = useTranslation(['problem', 'common']);
  const { id, subject, problemText } = useNotebookSession();
  const { isTablet, width, height } = useFormFactor();
  const edit = (): void => useEditing.setState({ sessionId: id });
  if (!problemText) return <Button compact kind="secondary" icon={Plus} label={t('add')} onPress={edit} />;

  const editButton = <IconButton icon={Pencil} label={t('edit')} onPress={edit} />;
  // On an upright phone every line that the card takes is lost to the page.
  const hasHeading = isTablet || width > height;
  return (
    <View role="region" aria-label={t('problem')} style={styles.card}>
      {hasHeading && (
        <View style={styles.heading}>
          <View style={styles.subject}>
            <Pill icon={SUBJECT_ICONS[subject]} text={t(`common:subjects.${subject}`)} />
          </View>
          {editButton}
        </View>
      )}
      <View style={styles.row}>
        <View style={[styles.text, hasHeading && styles.belowHeading]}>
          <RichText text={problemText} />
        </View>
        {!hasHeading && editButton}
      </View>
    </View>
  );
}

export function OpenProblemEditor(): ReactElement | null {
  const notebook = useNotebook();
  const session = useNotebookSession();
  const editing = useEditing(({ sessionId }) => sessionId === session.id);
  useEffect(() => closeEditor, []);
  if (!editing) return null;
  return (
    <ProblemEditor
      session={session}
      onTextChanged={() => notebook.markProblemEdited()}
      onClose={closeEditor}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    paddingLeft: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  heading: { flexDirection: 'row', alignItems: 'center' },
  subject: { flex: 1, alignItems: 'flex-start' },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1, paddingVertical: 10 },
  belowHeading: { paddingTop: 0, paddingRight: space.md },
});
