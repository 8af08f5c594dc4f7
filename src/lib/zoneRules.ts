/** Each `localDate` is an instant, judged by its calendar day in the phone's time zone. */
import { format, parseISO } from 'date-fns';

import { formatIsoDate, formatNumber } from './formatting';
import { compareZones, ZONE_TYPE_DESCRIPTIONS, ZONE_TYPE_LABELS, type Zone } from './zone';

type ZoneSeason = Pick<Zone, 'type' | 'seasonStart' | 'seasonEnd' | 'isAnnual'>;

interface ZoneLimit {
  value: number;
  /** The zone that sets `value`. */
  zone: Zone;
}

interface SpeciesLimits {
  minLengthCm: ZoneLimit | null;
  bagLimit: ZoneLimit | null;
}

function getMonthAndDay(isoDate: string): string {
  return isoDate.slice('yyyy-'.length);
}

/** Only a seasonal zone with dates is ever out of force. */
export function isZoneInForce(zone: ZoneSeason, localDate: Date): boolean {
  const { type, seasonStart, seasonEnd, isAnnual } = zone;
  if (type !== 'seasonal' || seasonStart === null || seasonEnd === null) {
    return true;
  }
  const isoDate = formatIsoDate(localDate);
  if (!isAnnual) {
    return seasonStart <= isoDate && isoDate <= seasonEnd;
  }
  const day = getMonthAndDay(isoDate);
  const start = getMonthAndDay(seasonStart);
  const end = getMonthAndDay(seasonEnd);
  const crossesNewYear = start > end;
  return crossesNewYear ? start <= day || day <= end : start <= day && day <= end;
}

/** Strictest first. */
export function selectZonesInForce(zones: readonly Zone[], localDate: Date): Zone[] {
  return zones.filter((zone) => isZoneInForce(zone, localDate)).sort(compareZones);
}

/** The no-take zone or active seasonal closure among `zones`, which a catch is warned about. */
export function findClosure(zones: readonly Zone[], localDate: Date): Zone | undefined {
  return selectZonesInForce(zones, localDate).find(
    ({ type }) => type === 'no_take' || type === 'seasonal',
  );
}

/** The largest minimum length and the smallest bag limit of the zones in force. */
export function findSpeciesLimits(
  zones: readonly Zone[],
  speciesId: number | null,
  localDate: Date,
): SpeciesLimits {
  const limits: SpeciesLimits = { minLengthCm: null, bagLimit: null };
  for (const zone of selectZonesInForce(zones, localDate)) {
    const { minLengthCm = null, bagLimit = null } =
      zone.speciesLimits.find((limit) => limit.speciesId === speciesId) ?? {};
    if (minLengthCm !== null && minLengthCm > (limits.minLengthCm?.value ?? -Infinity)) {
      limits.minLengthCm = { value: minLengthCm, zone };
    }
    if (bagLimit !== null && bagLimit < (limits.bagLimit?.value ?? Infinity)) {
      limits.bagLimit = { value: bagLimit, zone };
    }
  }
  return limits;
}

/** "All year", "1 January to 31 October, every year" or "1 March 2027 to 30 April 2027". */
export function describeSeason({ type, seasonStart, seasonEnd, isAnnual }: ZoneSeason): string {
  if (type !== 'seasonal') {
    return 'All year';
  }
  if (seasonStart === null || seasonEnd === null) {
    return 'No dates set';
  }
  const pattern = isAnnual ? 'd MMMM' : 'd MMMM yyyy';
  const range = `${format(parseISO(seasonStart), pattern)} to ${format(parseISO(seasonEnd), pattern)}`;
  return isAnnual ? `${range}, every year` : range;
}

/** An imported zone has no rules until an admin writes them, so its type speaks for it. */
export function getMainRule({ rules, type }: Pick<Zone, 'rules' | 'type'>): string {
  return rules[0] ?? ZONE_TYPE_DESCRIPTIONS[type];
}

/** "No-take · No fishing or collecting." */
export function describeZone(zone: Pick<Zone, 'rules' | 'type'>): string {
  return `${ZONE_TYPE_LABELS[zone.type]} · ${getMainRule(zone)}`;
}

/** "At least 35.6 cm · Keep up to 5 a day". */
export function describeSpeciesLimit({
  minLengthCm,
  bagLimit,
}: Zone['speciesLimits'][number]): string {
  const lengthText = minLengthCm !== null && `At least ${formatNumber(minLengthCm)} cm`;
  const bagText =
    bagLimit !== null &&
    (bagLimit === 0 ? 'None may be kept' : `Keep up to ${formatNumber(bagLimit)} a day`);
  return [lengthText, bagText].filter(Boolean).join(' · ');
}
