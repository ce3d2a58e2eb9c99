import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { SetProgress } from './SetProgress';

export default { component: SetProgress } satisfies Meta<typeof SetProgress>;
type Story = StoryObj<typeof SetProgress>;

export const InAList: Story = { args: { solved: [true, false, true, false, false] } };

export const Large: Story = { args: { ...InAList.args, large: true } };
