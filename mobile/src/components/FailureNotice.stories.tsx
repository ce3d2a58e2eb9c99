import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ApiFailure } from '../api/failure';
import { FailureNotice } from './FailureNotice';

export default { component: FailureNotice } satisfies Meta<typeof FailureNotice>;

export const Offline: StoryObj<typeof FailureNotice> = {
  args: { error: new ApiFailure('offline'), onRetry: () => {} },
};
export const Timeout: StoryObj<typeof FailureNotice> = {
  args: { error: new ApiFailure('timeout'), onRetry: () => {} },
};
