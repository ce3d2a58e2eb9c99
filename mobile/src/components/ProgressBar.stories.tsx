import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ProgressBar } from './ProgressBar';

export default { component: ProgressBar } satisfies Meta<typeof ProgressBar>;

export const Half: StoryObj<typeof ProgressBar> = { args: { label: 'Uploading', share: 0.5 } };
