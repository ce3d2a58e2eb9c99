import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { requestConsent } from '../app/consent/consent';
import { connectStandIn, freshWorkspace, renderInApp } from '../testing/harness';

it.each([
  ['Not Now', false],
  ['Allow AI Tutor', true],
])('answers "%s" without calling the server', async (choice, allowed) => {
  await freshWorkspace();
  const standIn = connectStandIn();
  renderInApp(<View />);
  let answer: Promise<boolean> | undefined;
  await act(async () => void (answer = requestConsent()));
  fireEvent.press(screen.getByRole('button', { name: choice }));
  await expect(answer).resolves.toBe(allowed);
  expect(screen.queryByText('Use the AI tutor?')).toBeNull();
  expect(standIn.calls).toEqual([]);
});
