import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useNotebookSession } from '../../app/notebook/NotebookContext';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { space } from '../../lib/theme';
import { useFormFactor } from '../../lib/useFormFactor';
import { Problem } from './slots';

/** A practice question brings its controls with it. */
const SHARE_OF_WINDOW = { problem: 0.2, question: 0.3 };

/** The problem above the page. It scrolls and folds away, so that the page keeps most of the screen. */
export function ProblemStrip(): ReactElement {
  const { t } = useTranslation('notebook');
  const { height } = useFormFactor();
  const share = SHARE_OF_WINDOW[useNotebookSession().questionId === null ? 'problem' : 'question'];
  const [folded, setFolded] = useState(false);
  const [hasContent, setHasContent] = useState(false);
  return (
    <View>
      {folded && (
        <Button
          compact
          kind="secondary"
          icon={ChevronDown}
          label={t('problem.show')}
          onPress={() => setFolded(false)}
        />
      )}
      <View style={[styles.strip, folded && styles.hidden]}>
        <ScrollView
          tabIndex={hasContent ? 0 : -1}
          keyboardShouldPersistTaps="handled"
          style={[styles.scroller, { maxHeight: height * share }]}
          contentContainerStyle={styles.content}
          onContentSizeChange={(_width, contentHeight) => setHasContent(contentHeight > 0)}
        >
          <Problem />
        </ScrollView>
        {hasContent && (
          <IconButton icon={ChevronUp} label={t('problem.hide')} onPress={() => setFolded(true)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'flex-start' },
  hidden: { display: 'none' },
  scroller: { flex: 1 },
  content: { gap: space.sm },
});
