import type { ZoneSummary } from '@/services/api/generated';

import { formatIsoDate } from './formatting';
import { normalizeSearchText } from './species';
import type { Zone, ZoneType } from './zone';

export type ZoneFilter = 'all' | 'seasonEnded' | 'withoutRules' | ZoneType;

export interface ZoneListItem extends ZoneSummary {
  searchText: string;
  hasSeasonEnded: boolean;
}

/** A season that repeats yearly never ends. `localDate` counts by its day in the phone's zone. */
export function hasSeasonEnded({ type, seasonEnd, isAnnual }: Zone, localDate: Date): boolean {
  return (
    type === 'seasonal' && !isAnnual && seasonEnd !== null && seasonEnd < formatIsoDate(localDate)
  );
}

/** Does the costly work once for a list, so that each keystroke only compares strings. */
export function createZoneListItems(
  zones: readonly ZoneSummary[],
  localDate: Date,
): ZoneListItem[] {
  return zones.map((zone) => ({
    ...zone,
    searchText: normalizeSearchText(zone.name),
    hasSeasonEnded: hasSeasonEnded(zone, localDate),
  }));
}

export function matchesZoneFilter(item: ZoneListItem, filter: ZoneFilter): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'seasonEnded':
      return item.hasSeasonEnded;
    case 'withoutRules':
      return item.rules.length === 0;
    default:
      return item.type === filter;
  }
}

/** Every word of `query` must occur in the name, in any order. */
export function searchZones(
  items: readonly ZoneListItem[],
  query: string,
  filter: ZoneFilter,
): ZoneListItem[] {
  const words = query.split(/\s+/).map(normalizeSearchText);
  return items.filter(
    (item) =>
      matchesZoneFilter(item, filter) && words.every((word) => item.searchText.includes(word)),
  );
}
