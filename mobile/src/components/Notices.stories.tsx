import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { notify } from '../lib/notify';
import { Button } from './Button';

export default { title: 'components/Notices' } satisfies Meta;

export const Success: StoryObj = {
  render: () => (
    <Button label="Show a notice" onPress={() => notify('Your backup has been restored.', 'success')} />
  ),
};
