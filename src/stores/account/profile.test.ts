import { HttpError } from '../../../dev/inMemoryServer/routes';
import { createTestPhone } from '../../../tests/support/createTestPhone';

test('an offline change shows at once, survives a restart and is sent on reconnect', async () => {
  const phone = await createTestPhone();
  phone.standIns.network.setConnected(false);
  await phone.account.profile.updateProfile({ displayName: 'Robin A.' });
  await phone.restart();
  expect(phone.account.profile.store.getState().profile.displayName).toBe('Robin A.');

  phone.standIns.network.setConnected(true);
  await phone.account.syncEverything();

  expect(phone.server.users.current.displayName).toBe('Robin A.');
  expect(phone.account.profile.store.getState().pendingChanges).toBeNull();
});

test('a change made while another is in flight is not lost', async () => {
  const phone = await createTestPhone();
  const releaseReplies = phone.server.holdReplies('PATCH /me');
  await phone.account.profile.updateProfile({ scienceSharingEnabled: true });
  await new Promise((resolve) => setTimeout(resolve));
  await phone.account.profile.updateProfile({ scienceSharingEnabled: false });

  releaseReplies();
  await phone.account.profile.syncTask.requestRun();

  expect(phone.server.users.current.scienceSharingEnabled).toBe(false);
});

test('a refused name does not hold back the other changes', async () => {
  const phone = await createTestPhone();
  const route = phone.server.users.routes.find(({ method }) => method === 'PATCH')!;
  jest
    .spyOn(route, 'handle')
    .mockRejectedValueOnce(new HttpError(422, 'validation_error') as never);

  await phone.account.profile.updateProfile({ displayName: '\ud800', alertsOn: false });
  await phone.account.profile.syncTask.requestRun();

  expect(phone.server.users.current).toMatchObject({ displayName: 'Robin Ashby', alertsOn: false });
});

test('a role granted on the server arrives with the next sync', async () => {
  const phone = await createTestPhone();
  phone.server.users.current.role = 'admin';

  await phone.account.syncEverything();

  expect(phone.account.profile.store.getState().profile.role).toBe('admin');
});
