import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export default { component: Touchable } satisfies Meta<typeof Touchable>;

export const Plain: StoryObj<typeof Touchable> = {
  args: { label: 'Open', children: <AppText>Work it out, then ask the tutor.</AppText> },
};
