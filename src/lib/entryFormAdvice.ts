/** What the rules of the zones at an entry's position say about a catch. None of it blocks a save. */
import { sum } from 'd3-array';

import { getLocalDateTime, type Entry } from './entry';
import type { EntryFormValues } from './entryForm';
import { getWallClock, type EntryTime } from './entryFormTime';
import { NUMBER_RULES, type ValidatedEntry } from './entryValidation';
import { formatNumber } from './formatting';
import { parseNumberInput } from './numberInput';
import type { Zone } from './zone';
import { findClosure, findSpeciesLimits } from './zoneRules';

interface CatchAdvice {
  closure: Zone | undefined;
  /** One sentence for each limit that the catch breaks. */
  breaches: string[];
  /** One sentence for each other limit. Empty in a closure, where a limit reads as permission. */
  reminders: string[];
}

interface CatchContext {
  time: EntryTime;
  zones: readonly Zone[];
  entries: readonly Entry[];
}

function getLocalDay(time: EntryTime): string {
  return getLocalDateTime(time).slice(0, 'yyyy-MM-dd'.length);
}

/** The day's kept total of the species, with the form in place of the entry's saved version. */
function countKeptOnDay(values: EntryFormValues, { time, entries }: CatchContext): number {
  const day = getLocalDay(time);
  const otherKeptEntries = entries.filter(
    (entry) =>
      entry.fate === 'kept' &&
      entry.speciesId === values.species?.speciesId &&
      entry.id !== values.id &&
      getLocalDay(entry) === day,
  );
  const count = parseNumberInput(values.count, NUMBER_RULES.count).value ?? 0;
  return sum(otherKeptEntries, (entry) => entry.count) + (values.fate === 'kept' ? count : 0);
}

export function getCatchAdvice(values: EntryFormValues, context: CatchContext): CatchAdvice {
  const localDate = getWallClock(context.time);
  const speciesId = values.species?.speciesId ?? null;
  const { minLengthCm, bagLimit } = findSpeciesLimits(context.zones, speciesId, localDate);
  const breaches: string[] = [];
  const reminders: string[] = [];

  if (minLengthCm) {
    const lengthCm = parseNumberInput(values.lengthCm, NUMBER_RULES.lengthCm).value;
    const minimum = `${formatNumber(minLengthCm.value, 2)} cm`;
    if (lengthCm !== null && lengthCm < minLengthCm.value) {
      breaches.push(`Under the ${minimum} minimum here.`);
    } else {
      reminders.push(`Minimum ${minimum} here.`);
    }
  }
  if (bagLimit) {
    const keptCount = countKeptOnDay(values, context);
    if (keptCount > bagLimit.value) {
      breaches.push(
        `${formatNumber(keptCount)} kept this day, over the limit of ${bagLimit.value}.`,
      );
    } else {
      reminders.push(`Limit ${bagLimit.value} a day.`);
    }
  }
  const closure = findClosure(context.zones, localDate);
  return { closure, breaches, reminders: closure ? [] : reminders };
}

/** The closure to warn about before saving. An edit warns only if it changed what, when or where. */
export function findClosureToConfirm(
  entry: ValidatedEntry,
  savedEntry: Entry | undefined,
  zones: readonly Zone[],
): Zone | undefined {
  const isUnchanged = (['kind', 'observedAt', 'lat', 'lng'] as const).every(
    (name) => entry[name] === savedEntry?.[name],
  );
  return entry.kind === 'catch' && !isUnchanged
    ? findClosure(zones, getWallClock(entry))
    : undefined;
}
