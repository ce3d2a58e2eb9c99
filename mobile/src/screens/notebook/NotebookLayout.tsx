import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useNotebookSession, useNotebookState } from '../../app/notebook/NotebookContext';
import { usePreferences } from '../../app/notebook/preferences';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { space } from '../../lib/theme';
import { useFormFactor } from '../../lib/useFormFactor';
import { NotebookNotices, SaveStatus } from './NotebookNotices';
import { PageArea } from './PageArea';
import { PageStrip } from './PageStrip';
import { ProblemStrip } from './ProblemStrip';
import { HeaderActions, Problem, Sheets, SidePanel } from './slots';
import { Toolbar } from './Toolbar';
import { ToolOptions } from './ToolOptions';
import { WelcomeGuide } from './WelcomeGuide';

const SIDE_COLUMN = { tablet: 280, phone: 220 };
/** An upright phone can be wider than tall when its keyboard is open, and must keep its layout. */
const WIDEST_UPRIGHT_PHONE = 560;

export function NotebookLayout(): ReactElement {
  const session = useNotebookSession();
  const { isTablet, isWide, width, height } = useFormFactor();
  const sidePanelOpen = useNotebookState((state) => state.sidePanelOpen);
  const toolSide = usePreferences((preferences) => preferences.toolSide);
  const [opened, setOpened] = useState<'options' | 'pages'>();
  const toggle = (part: 'options' | 'pages') => setOpened(opened === part ? undefined : part);

  const isLowPhone = !isTablet && width > Math.max(height, WIDEST_UPRIGHT_PHONE);
  const hasRail = isTablet || isLowPhone;
  const hasSideColumn = (isWide || isLowPhone) && !sidePanelOpen;
  const pagesAlwaysShown = hasSideColumn && isTablet;
  const pageStrip = (pagesAlwaysShown || opened === 'pages') && <PageStrip />;
  const gap = isTablet ? space.md : space.sm;
  const toolbar = (
    <Toolbar
      shape={isTablet ? 'tallRail' : hasRail ? 'shortRail' : 'bar'}
      opened={opened}
      onOptions={() => toggle('options')}
      onPages={pagesAlwaysShown ? undefined : () => toggle('pages')}
    />
  );

  return (
    <>
      <Screen
        header={
          <ScreenHeader title={session.title}>
            {isTablet && <SaveStatus />}
            <HeaderActions />
          </ScreenHeader>
        }
      >
        <View style={[styles.row, { gap, paddingBottom: gap, paddingHorizontal: isTablet ? space.lg : gap }]}>
          {hasSideColumn && (
            <View style={{ gap, width: SIDE_COLUMN[isTablet ? 'tablet' : 'phone'] }}>
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.column}
              >
                <Problem />
                <WelcomeGuide />
              </ScrollView>
              {pageStrip}
            </View>
          )}
          <View style={[styles.fill, { gap }]}>
            {!hasSideColumn && <ProblemStrip />}
            {!hasSideColumn && !sidePanelOpen && <WelcomeGuide compact />}
            <NotebookNotices />
            <View style={[styles.row, { gap }, toolSide === 'right' && styles.mirrored]}>
              {hasRail && toolbar}
              <PageArea showsFingerSwitch={!isTablet}>
                {opened === 'options' && (
                  <ToolOptions withNib={!isTablet} onClose={() => setOpened(undefined)} />
                )}
              </PageArea>
            </View>
            {!hasSideColumn && pageStrip}
            {!hasRail && toolbar}
          </View>
          <SidePanel />
        </View>
      </Screen>
      <Sheets />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  mirrored: { flexDirection: 'row-reverse' },
  column: { gap: space.md, paddingBottom: space.sm },
});
