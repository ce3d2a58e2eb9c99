import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { AppText } from './AppText';
import { Overlay } from './Overlay';

export default { component: Overlay } satisfies Meta<typeof Overlay>;

export const Open: StoryObj<typeof Overlay> = {
  args: {
    visible: true,
    title: 'Rename session',
    onClose: () => {},
    children: <AppText>Work it out, then ask the tutor.</AppText>,
  },
};
