import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { AppText } from './AppText';
import { Sheet } from './Sheet';

export default { component: Sheet } satisfies Meta<typeof Sheet>;

export const Open: StoryObj<typeof Sheet> = {
  args: {
    visible: true,
    title: 'Rename session',
    onClose: () => {},
    children: <AppText>Work it out, then ask the tutor.</AppText>,
  },
};
