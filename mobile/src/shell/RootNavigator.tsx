import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { tryOwedDeletions } from '../api/owedDeletions';
import { tryPurge } from '../api/purge';
import { useWorkspace } from '../app/workspace/workspace';
import { colors } from '../lib/theme';
import { linking, type StackRoutes } from '../navigation/routes';
import { CaptureScreen } from '../screens/capture/CaptureScreen';
import { NotebookScreen } from '../screens/notebook/NotebookScreen';
import { LocalStoreSheet } from '../screens/paywall/LocalStoreSheet';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { StudySetScreen } from '../screens/practice/StudySetScreen';
import { TabNavigator } from './TabNavigator';
import { useWhenReachable } from './useWhenReachable';

const Stack = createNativeStackNavigator<StackRoutes>();
const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.strong, background: colors.page },
};

const inNotebook = (sessionId: string): InitialState => ({
  routes: [{ name: 'Tabs' }, { name: 'Notebook', params: { sessionId } }],
});

const AT_WORKSPACE: InitialState = { routes: [{ name: 'Tabs' }] };

interface Props {
  welcomeSessionId?: string;
  afterCrash?: boolean;
}

export function RootNavigator({ welcomeSessionId, afterCrash }: Props): ReactElement {
  const { t } = useTranslation();
  const { backgroundReading } = useWorkspace();
  useEffect(() => backgroundReading.start(), [backgroundReading]);
  useWhenReachable(tryPurge);
  useWhenReachable(tryOwedDeletions);
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      initialState={afterCrash ? AT_WORKSPACE : welcomeSessionId ? inNotebook(welcomeSessionId) : undefined}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Capture" component={CaptureScreen} />

        {/* Without the back gesture, which would take any stroke that starts near the edge. */}
        <Stack.Screen name="Notebook" component={NotebookScreen} options={{ gestureEnabled: false }} />

        <Stack.Screen name="StudySet" component={StudySetScreen} />

        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Navigator>
      <LocalStoreSheet />
    </NavigationContainer>
  );
}
