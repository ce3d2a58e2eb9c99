import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { AppText } from './AppText';
import { Card } from './Card';

export default { component: Card } satisfies Meta<typeof Card>;

export const Plain: StoryObj<typeof Card> = {
  args: { children: <AppText>Work it out, then ask the tutor.</AppText> },
};
