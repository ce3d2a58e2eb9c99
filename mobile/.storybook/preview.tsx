import { NavigationContainer } from '@react-navigation/native';
import type { Decorator, Loader, Preview } from '@storybook/react-native-web-vite';
import { createStandIn } from '@whiteboard/contract/stand-in';
import { loadAsync } from 'expo-font';
import { View } from 'react-native';
import { entitlementQuery } from '../src/api/entitlement';
import { fontFiles } from '../src/lib/fontFiles';
import { queryClient } from '../src/lib/queryClient';
import { space } from '../src/lib/theme';
import { Providers } from '../src/shell/Providers';

const loadFonts: Loader = () => loadAsync(fontFiles);

/** A story's `entitlement` parameter changes what the stand-in server reports. */
const loadEntitlement: Loader = ({ parameters }) => {
  queryClient.setQueryData(entitlementQuery.queryKey, {
    ...createStandIn().entitlement,
    ...parameters.entitlement,
  });
};

const inApp: Decorator = (Story) => (
  <div style={{ display: 'flex', height: '100vh' }}>
    <Providers>
      <NavigationContainer>
        <View testID="story" style={{ flex: 1, padding: space.xxl, maxWidth: 560 }}>
          <Story />
        </View>
      </NavigationContainer>
    </Providers>
  </div>
);

export default {
  parameters: { layout: 'fullscreen' },
  loaders: [loadFonts, loadEntitlement],
  decorators: [inApp],
} satisfies Preview;
