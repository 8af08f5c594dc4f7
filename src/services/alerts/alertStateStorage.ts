import { alertStateSchema, INITIAL_ALERT_STATE, type AlertState } from '@/lib/alertDecision';
import type { KeyValueStorage } from '@/services/device/storage';
import { createAccountStorage } from '@/services/storage/accountStorage';
import { readValue, writeValue } from '@/services/storage/storedFormat';

const ALERT_STATE_KEY = 'zoneAlerts';

/** The states that storage refused, by user ID. Without them, every fix would alert again. */
const unsavedStates = new Map<string, AlertState>();

/** An unreadable state counts as the initial one: a repeated alert is safer than none. */
export async function readAlertState(
  storage: KeyValueStorage,
  userId: string,
): Promise<AlertState> {
  const accountStorage = createAccountStorage(storage, userId);
  return (
    unsavedStates.get(userId) ??
    (await readValue(accountStorage, ALERT_STATE_KEY, alertStateSchema).catch(() => undefined)) ??
    INITIAL_ALERT_STATE
  );
}

/** Never rejects: with full storage, `state` is kept in memory until a later write succeeds. */
export async function writeAlertState(
  storage: KeyValueStorage,
  userId: string,
  state: AlertState,
): Promise<void> {
  try {
    await writeValue(createAccountStorage(storage, userId), ALERT_STATE_KEY, state);
    unsavedStates.delete(userId);
  } catch {
    unsavedStates.set(userId, state);
  }
}
