import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ConfirmDialog } from './ConfirmDialog';

export default { component: ConfirmDialog } satisfies Meta<typeof ConfirmDialog>;

export const Destructive: StoryObj<typeof ConfirmDialog> = {
  args: {
    visible: true,
    destructive: true,
    title: 'Delete this page?',
    message: 'Its ink will be deleted too.',
    confirmLabel: 'Delete',
    onConfirm: () => {},
    onClose: () => {},
  },
};
