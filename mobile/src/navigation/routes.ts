import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = { Workspace: undefined; Practice: undefined; Settings: undefined };

/** Parameters show in a browser's address, so they hold ids and nothing that a student wrote. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Capture: undefined;
  /** `page` is the number of the page to open at. */
  Notebook: { sessionId: string; page?: number };
  StudySet: { setId: string };
  Paywall: undefined;
};

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its route types from here
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- an interface, so that it merges
    interface RootParamList extends StackRoutes {}
  }
}

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ['studywhiteboard://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Workspace: '', Practice: 'practice', Settings: 'settings' } },
      Capture: 'new',
      Notebook: 'notebook/:sessionId',
      StudySet: 'practice/:setId',
      Paywall: 'upgrade',
    },
  },
};
