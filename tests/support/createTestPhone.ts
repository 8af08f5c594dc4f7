import type { Account } from '@/stores/account/openAccount';
import { createAppServices, type AppServices } from '@/stores/createAppServices';

import { createInMemoryServer, type InMemoryServer } from '../../dev/inMemoryServer';
import { FIXED_TOKEN } from '../../dev/inMemoryServer/auth';
import { createStandIns, type StandIns } from '../../dev/standIns';
import { storeSession } from '../../dev/storeSession';

export interface TestPhoneOptions {
  /** Phones that share a server share its user. */
  server?: InMemoryServer;
  /** `false` is a fresh install, with no permission asked yet. */
  isSignedIn?: boolean;
  /** `false` returns while the first sync is still running. */
  waitsForSync?: boolean;
  /** Runs before the app starts. */
  arrange?: (standIns: StandIns) => void;
}

export interface TestPhone {
  server: InMemoryServer;
  standIns: StandIns;
  /** Replaced by `restart`, as is `account`. */
  services: AppServices;
  /** Throws when nobody is signed in. */
  readonly account: Account;
  /** Kills the app and starts it on the same stand-ins, without waiting for its sync. */
  restart(): Promise<void>;
}

const runningPhones: TestPhone[] = [];

afterEach(() => Promise.all(runningPhones.splice(0).map((phone) => phone.services.stop())));

/** By default the phone is signed in, onboarded, synced and has every permission. */
export async function createTestPhone({
  server = createInMemoryServer(),
  isSignedIn = true,
  waitsForSync = true,
  arrange,
}: TestPhoneOptions = {}): Promise<TestPhone> {
  const standIns = createStandIns({ httpAdapter: server.httpAdapter });
  if (isSignedIn) {
    await storeSession(standIns, { token: FIXED_TOKEN, user: server.users.current });
    standIns.location.permission = 'background';
    standIns.notifier.permission = 'granted';
  }
  arrange?.(standIns);

  const phone: TestPhone = {
    server,
    standIns,
    services: createAppServices(standIns),
    get account() {
      const { account } = phone.services.session.store.getState();
      if (!account) throw new Error('The test phone is not signed in');
      return account;
    },
    async restart() {
      await phone.services.stop();
      phone.services = createAppServices(standIns);
      await phone.services.session.restore();
    },
  };
  runningPhones.push(phone);
  await phone.services.session.restore();
  if (waitsForSync) await phone.services.session.store.getState().account?.syncEverything();
  return phone;
}
