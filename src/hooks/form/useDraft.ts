import { useState } from 'react';
import type { z } from 'zod';

import type { Photo } from '@/lib/photo';

import { useAccount } from '../useAccount';

interface Draft<Values> {
  /** What the form held when the app was last killed, read once at mount. */
  restoredValues: Values | undefined;
  /** Call on each change, with `null` when nothing is worth keeping. `photos` are in `values`. */
  saveDraft(values: Values | null, photos: readonly Photo[]): Promise<void>;
  /** Call after saving or discarding. Later `saveDraft` calls of this mount are ignored. */
  deleteDraft(): Promise<void>;
}

/**
 * The stored draft of the form `name`; the object is stable. Neither function rejects: the form
 * still holds the input, and its own Save reports a storage failure.
 */
export function useDraft<Values>(name: string, schema: z.ZodType<Values>): Draft<Values> {
  const { drafts } = useAccount();
  const [draft] = useState((): Draft<Values> => {
    const state = { isDeleted: false };
    return {
      restoredValues: drafts.getDraft(name, schema),
      saveDraft: async (values, photos) => {
        if (!state.isDeleted) {
          const write =
            values === null ? drafts.deleteDraft(name) : drafts.saveDraft(name, values, photos);
          await write.catch(() => undefined);
        }
      },
      deleteDraft: () => {
        state.isDeleted = true;
        return drafts.deleteDraft(name).catch(() => undefined);
      },
    };
  });
  return draft;
}
