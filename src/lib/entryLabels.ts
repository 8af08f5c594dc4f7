import type { PendingDelivery, Refusal } from './delivery';
import type { Entry } from './entry';
import { getWallClock } from './entryFormTime';
import { formatDayAndTime, formatNumber } from './formatting';

export const KIND_LABELS = { sighting: 'Sighting', catch: 'Catch' } as const;
export const KIND_TONES = { sighting: 'info', catch: 'warning' } as const;
export const FATE_LABELS = { kept: 'Kept', released: 'Released' } as const;

/** Such as `×2 · 38 cm · Rod and line · Kept` or `×40 · Feeding · 60 m away`. */
export function getEntrySummary(entry: Entry): string {
  const { count, lengthCm, weightKg, gear, fate, behaviour, distanceM } = entry;
  return [
    `×${formatNumber(count)}`,
    lengthCm !== null && `${formatNumber(lengthCm)} cm`,
    weightKg !== null && `${formatNumber(weightKg, 3)} kg`,
    gear,
    fate && FATE_LABELS[fate],
    behaviour,
    distanceM !== null && `${formatNumber(distanceM)} m away`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Such as `Catch · Today, 9:40`. */
export function describeKindAndTime(entry: Entry): string {
  return `${KIND_LABELS[entry.kind]} · ${formatDayAndTime(getWallClock(entry))}`;
}

const UNUSABLE_PHOTO_MESSAGE = 'One of its photos can’t be used. Remove it and save again.';

const REFUSAL_MESSAGES: Record<string, string> = {
  observed_in_future: 'Its time is in the future. Check the time and your phone’s clock.',
  observed_too_old: 'Its date is more than 2 years ago. Check the date.',
  photo_missing: 'One of its photos is missing. Remove it and save again.',
  invalid_image: UNUSABLE_PHOTO_MESSAGE,
  image_too_large: UNUSABLE_PHOTO_MESSAGE,
  too_large: UNUSABLE_PHOTO_MESSAGE,
  file_too_large: UNUSABLE_PHOTO_MESSAGE,
};

const FIELD_NAMES: Record<string, string> = {
  speciesId: 'species',
  speciesText: 'species',
  count: 'count',
  observedAt: 'date and time',
  lat: 'position',
  lng: 'position',
  locationAccuracyM: 'position',
  gear: 'gear',
  lengthCm: 'length',
  weightKg: 'weight',
  behaviour: 'behaviour',
  distanceM: 'distance',
  note: 'note',
  photoKeys: 'photos',
};

/** Why the server refused an entry, in the user's words. */
export function describeRefusal({ code, field }: Refusal): string {
  const fieldName = FIELD_NAMES[field ?? ''] ?? 'details';
  return (
    REFUSAL_MESSAGES[code] ?? `Shoalbook couldn’t accept its ${fieldName}. Check and try again.`
  );
}

/** Why an entry is not on the server, or `null` when it is there or only waits its turn. */
export function describeDeliveryProblem(delivery: PendingDelivery | null): string | null {
  if (delivery?.refusal) {
    return describeRefusal(delivery.refusal);
  }
  return delivery?.state === 'failed'
    ? 'Shoalbook had trouble receiving it. It’s safe on your phone.'
    : null;
}
