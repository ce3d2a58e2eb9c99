import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { loadCachedEntitlement } from '../../api/entitlement';
import { answerConsent } from '../../app/consent/consent';
import { billing } from '../../billing';
import { LimitNotice } from '../../components/LimitNotice';
import { database } from '../../storage/database';
import { cacheEntitlement } from '../../storage/entitlementCache';
import { countSessions, createSession } from '../../storage/sessions';
import { connectStandIn, freshWorkspace, renderInApp } from '../../testing/harness';
import { SettingsScreen } from './SettingsScreen';

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(freshWorkspace);
afterEach(() => jest.restoreAllMocks());

it('lifts the limit by itself on the reset date, with no server', async () => {
  const { entitlement, calls } = connectStandIn();
  const resetAt = Date.now();
  await cacheEntitlement({
    ...entitlement,
    checksUsed: 20,
    periodResetAt: new Date(resetAt).toISOString(),
  });
  await loadCachedEntitlement();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(resetAt - 20);
  renderInApp(<LimitNotice kind="checks" />);
  expect(screen.getByText(/^Limit reached — resets /)).toBeTruthy();
  clock.mockRestore();
  await waitFor(() => expect(screen.queryAllByText(/^Limit reached/).length).toBe(0));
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
