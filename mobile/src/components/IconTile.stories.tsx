import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import Pencil from 'lucide-react-native/icons/pencil';
import { IconTile } from './IconTile';

export default { component: IconTile } satisfies Meta<typeof IconTile>;

export const Tinted: StoryObj<typeof IconTile> = { args: { icon: Pencil } };
