import { z } from 'zod';

import type { Entry } from './entry';

export const speciesSchema = z.object({
  id: z.number(),
  scientificName: z.string(),
  commonName: z.string().nullable(),
  otherNames: z.array(z.string()),
  group: z.enum([
    'fish',
    'shark',
    'ray',
    'whale',
    'dolphin',
    'seal',
    'sirenian',
    'turtle',
    'seabird',
    'crustacean',
    'cephalopod',
    'mollusc',
    'echinoderm',
    'jellyfish',
    'coral',
    'plant',
    'other',
  ]),
});

export type Species = z.infer<typeof speciesSchema>;
export type SpeciesById = ReadonlyMap<number, Species>;
export type SpeciesReference = Pick<Entry, 'speciesId' | 'speciesText'>;

export interface SpeciesLabel {
  name: string;
  scientificName: string | null;
  group: Species['group'];
}

/** Lower case without accents, spaces or punctuation: `Mahi-mahi` equals `mahi mahi`. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u02bb\u02bc\u2010-\u2019\s'`.,()-]/g, '');
}

/** Identifies a species across entries: its ID, or its free text however that was spelled. */
export function getSpeciesKey({ speciesId, speciesText }: SpeciesReference): string {
  return speciesId === null ? `text-${normalizeSearchText(speciesText ?? '')}` : String(speciesId);
}

export function getSpeciesLabel(
  { speciesId, speciesText }: SpeciesReference,
  speciesById: SpeciesById,
): SpeciesLabel {
  const species = speciesId === null ? undefined : speciesById.get(speciesId);
  if (!species) {
    return { name: speciesText ?? 'Unknown species', scientificName: null, group: 'other' };
  }
  return {
    name: species.commonName ?? species.scientificName,
    scientificName: species.scientificName,
    group: species.group,
  };
}
