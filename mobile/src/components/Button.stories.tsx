import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import Pencil from 'lucide-react-native/icons/pencil';
import { Button } from './Button';

export default { component: Button } satisfies Meta<typeof Button>;

export const Primary: StoryObj<typeof Button> = { args: { label: 'New problem', icon: Pencil } };
export const Secondary: StoryObj<typeof Button> = { args: { label: 'Not Now', kind: 'secondary' } };
export const Danger: StoryObj<typeof Button> = { args: { label: 'Delete', kind: 'danger' } };
export const Busy: StoryObj<typeof Button> = { args: { label: 'Send', busy: true } };
