import { z } from 'zod';

import { photoSchema, type Photo } from '@/lib/photo';
import type { KeyValueStorage } from '@/services/device/storage';
import { DRAFTS_KEY } from '@/services/storage/accountStorage';
import { openStoredValue } from '@/services/storage/storedValue';

const draftsSchema = z.record(
  z.string(),
  z.object({ values: z.unknown(), photos: z.array(photoSchema) }),
);

/** What was typed into a form and not saved yet, by form name. It survives a kill. */
export interface Drafts {
  getDraft<Values>(name: string, schema: z.ZodType<Values>): Values | undefined;
  /** `photos` are those inside `values`; naming them keeps their files. */
  saveDraft(name: string, values: unknown, photos: readonly Photo[]): Promise<void>;
  deleteDraft(name: string): Promise<void>;
  listPhotos(): Photo[];
}

export async function openDrafts(storage: KeyValueStorage): Promise<Drafts> {
  const { store, update } = await openStoredValue({
    storage,
    key: DRAFTS_KEY,
    schema: draftsSchema,
    defaultValue: {},
  });
  return {
    getDraft: (name, schema) => schema.safeParse(store.getState()[name]?.values).data,
    saveDraft: (name, values, photos) =>
      update((drafts) => ({ ...drafts, [name]: { values, photos: [...photos] } })),
    deleteDraft: (name) => update(({ [name]: _deletedDraft, ...otherDrafts }) => otherDrafts),
    listPhotos: () => Object.values(store.getState()).flatMap((draft) => draft.photos),
  };
}
