import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import Pencil from 'lucide-react-native/icons/pencil';
import { IconButton } from './IconButton';

export default { component: IconButton } satisfies Meta<typeof IconButton>;

export const Raised: StoryObj<typeof IconButton> = { args: { label: 'Edit', icon: Pencil, raised: true } };
export const Active: StoryObj<typeof IconButton> = { args: { label: 'Pen', icon: Pencil, active: true } };
