import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { AppText } from './AppText';
import { Dialog } from './Dialog';

export default { component: Dialog } satisfies Meta<typeof Dialog>;

export const Open: StoryObj<typeof Dialog> = {
  args: {
    visible: true,
    title: 'Rename session',
    onClose: () => {},
    children: <AppText>Work it out, then ask the tutor.</AppText>,
  },
};
