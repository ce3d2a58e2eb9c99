import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import Pencil from 'lucide-react-native/icons/pencil';
import { IconLine } from './IconLine';

export default { component: IconLine } satisfies Meta<typeof IconLine>;

export const Bullet: StoryObj<typeof IconLine> = { args: { icon: Pencil, text: '150 tutor checks a month' } };
