import { unparse } from 'papaparse';

import { getLocalDateTime, type Entry } from './entry';
import { getSpeciesLabel, type SpeciesById } from './species';

/** Without it Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';
/** Text that a spreadsheet would evaluate gets a leading apostrophe; numbers are not text. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
/** Bounds the rows in memory, and the time for which the JavaScript thread is blocked. */
const CHUNK_ROW_COUNT = 1000;

const HEADER = [
  'Date',
  'Local time',
  'Type',
  'Species',
  'Scientific name',
  'Count',
  'Length (cm)',
  'Weight (kg)',
  'Gear',
  'Kept or released',
  'Behaviour',
  'Distance (m)',
  'Latitude (degrees)',
  'Longitude (degrees)',
  'Accuracy (m)',
  'Zone',
  'Note',
  'Photos',
  'Synced',
];

type Row = (string | number | null | undefined)[];

/** "+12:00", "-03:30". */
function formatUtcOffset(offsetMinutes: number): string {
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

function formatRows(rows: Row[]): string {
  const text = unparse(rows, { newline: NEWLINE, escapeFormulae: FORMULA_PATTERN });
  // Joining flattens papaparse's many small concatenations, so that they can be collected.
  return [text, NEWLINE].join('');
}

/** One row for each of `entries`, in their order. Yields to the event loop before each chunk. */
export async function createDiaryCsv(
  entries: readonly Entry[],
  speciesById: SpeciesById,
  zoneNamesById: ReadonlyMap<string, string>,
): Promise<string> {
  function createRow(entry: Entry): Row {
    const species = getSpeciesLabel(entry, speciesById);
    const localDateTime = getLocalDateTime(entry);
    return [
      localDateTime.slice(0, 10),
      localDateTime + formatUtcOffset(entry.utcOffsetMinutes),
      entry.kind,
      species.name,
      species.scientificName,
      entry.count,
      entry.lengthCm,
      entry.weightKg,
      entry.gear,
      entry.fate,
      entry.behaviour,
      entry.distanceM,
      entry.lat,
      entry.lng,
      entry.locationAccuracyM,
      entry.zoneId && zoneNamesById.get(entry.zoneId),
      entry.note,
      entry.photos.length,
      entry.delivery ? 'no' : 'yes',
    ];
  }

  const chunks = [BYTE_ORDER_MARK, formatRows([HEADER])];
  for (let start = 0; start < entries.length; start += CHUNK_ROW_COUNT) {
    await new Promise((resolve) => setTimeout(resolve));
    chunks.push(formatRows(entries.slice(start, start + CHUNK_ROW_COUNT).map(createRow)));
  }
  return chunks.join('');
}
