import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { loadCachedEntitlement } from '../../api/entitlement';
import { answerConsent } from '../../app/consent';
import { billing } from '../../billing';
import { LimitNotice } from '../../components/LimitNotice';
import { database } from '../../storage/database';
import { cacheEntitlement } from '../../storage/entitlementCache';
import { countSessions, createSession } from '../../storage/sessions';
import { connectStandIn, freshWorkspace, renderInApp } from '../../testing/harness';
import { SettingsScreen } from './SettingsScreen';

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(freshWorkspace);
afterEach(() => jest.useRealTimers());

it('lifts the limit by itself on the reset date, with no server', async () => {
  const { entitlement, calls } = connectStandIn();
  await cacheEntitlement({
    ...entitlement,
    checksUsed: 20,
    periodResetAt: new Date(Date.now() + 3_600_000).toISOString(),
  });
  await loadCachedEntitlement();
  jest.useFakeTimers();
  renderInApp(<LimitNotice kind="checks" />);
  expect(screen.getByText(/^Limit reached — resets /)).toBeTruthy();
  // As when the device has slept: the clock has moved on, but no timer has run.
  jest.setSystemTime(Date.now() + 3_700_000);
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(screen.queryByText(/^Limit reached/)).toBeNull();
  expect(calls).toEqual([]);
});

it("deletes local data and the server's copies, and the store's record outlives both", async () => {
  const standIn = connectStandIn();
  await createSession({ title: 'Mine', subject: 'maths', origin: 'drawn' });
  await billing.purchase('study', 'monthly');
  answerConsent(true);
  renderInApp(<SettingsScreen />);
  await screen.findByText('0/20', {}, { timeout: 20_000 });

  press('Delete local data');
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');
  press('Delete');
  await waitFor(() => expect(standIn.calls.map(({ path }) => path)).toContain('/account/content'), {
    timeout: 20_000,
  });
  expect(await countSessions(database)).toBe(0);

  press('Restore purchases');
  await screen.findByText('0/150', {}, { timeout: 20_000 });
  expect(screen.getByText('Study plan')).toBeTruthy();
});
