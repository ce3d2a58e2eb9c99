import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { AppText } from './AppText';
import { TutorBubble } from './TutorBubble';

export default { component: TutorBubble } satisfies Meta<typeof TutorBubble>;

export const Beside: StoryObj<typeof TutorBubble> = {
  args: { children: <AppText>Work it out, then ask the tutor.</AppText> },
};
export const Stacked: StoryObj<typeof TutorBubble> = {
  args: { stacked: true, children: <AppText>Work it out, then ask the tutor.</AppText> },
};
