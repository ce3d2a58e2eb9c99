import { act, fireEventAsync, render, screen } from '@testing-library/react-native';
import { BackHandler, Dimensions } from 'react-native';
import { App } from '../../App';
import { connectStandIn } from '../testing/harness';

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
const press = async (role: string, name: string) =>
  fireEventAsync.press(await screen.findByRole(role, { name }));

it('starts on a phone in the welcome problem, and reaches the tutor and every tab without the server', async () => {
  Dimensions.set({ window: PHONE, screen: PHONE });
  const standIn = connectStandIn();
  const backListeners = jest.spyOn(BackHandler, 'addEventListener');
  render(<App />);
  await screen.findByLabelText('Whiteboard');

  await press('button', 'Tutor');
  await screen.findByText('AI feedback may be wrong — verify');
  const [, newestListener] = backListeners.mock.calls.at(-1)!;
  await act(async () => expect(newestListener()).toBe(true));
  expect(screen.queryByText('AI feedback may be wrong — verify')).toBeNull();

  await press('button', 'Back');
  await screen.findByRole('button', { name: 'New problem' });
  await press('tab', 'Practice');
  await screen.findByText('No sources yet');
  await press('tab', 'Settings');
  await screen.findByRole('button', { name: 'Export backup' });
  expect(standIn.calls).toEqual([]);
}, 180_000);
