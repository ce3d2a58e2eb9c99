import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { AppText } from './AppText';
import { Screen } from './Screen';

export default { component: Screen } satisfies Meta<typeof Screen>;

export const Scrolling: StoryObj<typeof Screen> = {
  args: { scroll: true, children: <AppText>Work it out, then ask the tutor.</AppText> },
};
