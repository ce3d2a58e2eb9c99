import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { AllowancePill } from './AllowancePill';

export default { component: AllowancePill } satisfies Meta<typeof AllowancePill>;

export const Checks: StoryObj<typeof AllowancePill> = { args: { kind: 'checks' } };
