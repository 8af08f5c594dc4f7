import { isCancel } from 'axios';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAccount, useProfile } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import {
  createImportParameters,
  MAX_FILE_BYTES,
  suggestImportChoices,
  type ImportChoices,
} from '@/lib/adminZoneImport';
import { ApiError } from '@/lib/errors';
import {
  fetchZoneFileInspection,
  sendZoneImport,
  type ZoneFileUpload,
} from '@/services/api/adminZones';
import type { ZoneFileInspection, ZoneImportResponse } from '@/services/api/generated';
import type { PickedDocument } from '@/services/device/files';

import { useRefreshZones } from './useAdminZones';

export interface ImportDraft {
  file: PickedDocument;
  inspection: ZoneFileInspection;
  choices: ImportChoices;
}

export type ImportState =
  | { step: 'file' }
  | { step: 'names' | 'types'; draft: ImportDraft }
  | { step: 'preview'; draft: ImportDraft; preview: ZoneImportResponse }
  | { step: 'result'; result: ZoneImportResponse; hasReplacedBoundaries: boolean };

export interface ImportTransfer {
  purpose: 'inspection' | 'preview' | 'import';
  fileName: string;
  /** From 0 to 1. At 1 the server is processing the file. */
  uploadProgress: number;
  controller: AbortController;
}

export interface ZoneImport {
  state: ImportState;
  /** Set while a request with the file is in flight. */
  transfer: ImportTransfer | null;
  /** `undefined` without a transfer, and once the server has the whole file of an import. */
  cancelTransfer: (() => void) | undefined;
  error: unknown;
  setState(state: ImportState): void;
  updateChoices(changes: Partial<ImportChoices>): void;
  pickFile(): void;
  previewImport(draft: ImportDraft): void;
  importZones(draft: ImportDraft, replaceChanged: boolean): void;
}

/** The server keeps no file between steps, so each request uploads it again. */
export function useZoneImport(): ZoneImport {
  const { client } = useAccount();
  const { organisations } = useProfile();
  const { adapters } = useServices();
  const refreshZones = useRefreshZones();
  const [state, setState] = useState<ImportState>({ step: 'file' });
  const [transfer, setTransfer] = useState<ImportTransfer | null>(null);
  const [error, setError] = useState<unknown>(null);
  const isRunning = useRef(false);

  // Only an import has an effect without this screen.
  const abortUnneededTransfer = useEffectEvent(() => {
    if (transfer?.purpose !== 'import') {
      transfer?.controller.abort();
    }
  });
  useEffect(() => () => abortUnneededTransfer(), []);

  async function runStep(getNextState: () => Promise<ImportState>): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setError(null);
    try {
      setState(await getNextState());
    } catch (stepError) {
      if (!isCancel(stepError)) {
        adapters.system.playHaptic('warning');
        setError(stepError);
      }
    } finally {
      isRunning.current = false;
      setTransfer(null);
    }
  }

  function startUpload(
    { name, uploadPart }: PickedDocument,
    purpose: ImportTransfer['purpose'],
  ): ZoneFileUpload {
    const controller = new AbortController();
    setTransfer({ purpose, fileName: name, uploadProgress: 0, controller });
    return {
      part: uploadPart,
      signal: controller.signal,
      // axios throttles progress events, so the last one can follow the response.
      onProgress: (uploadProgress) =>
        setTransfer((current) => current && { ...current, uploadProgress }),
    };
  }

  async function inspectPickedFile(): Promise<ImportState> {
    const file = await adapters.documentPicker.pickDocument();
    if (!file) {
      return { step: 'file' };
    }
    if ((file.sizeBytes ?? 0) > MAX_FILE_BYTES) {
      throw new ApiError('refused', 'file_too_large', `sizeBytes exceeds ${MAX_FILE_BYTES}`);
    }
    const inspection = await fetchZoneFileInspection(client, startUpload(file, 'inspection'));
    const choices = suggestImportChoices(inspection, organisations[0]?.id ?? null);
    return { step: 'names', draft: { file, inspection, choices } };
  }

  async function requestPreview(draft: ImportDraft): Promise<ImportState> {
    // With `replaceChanged`, a changed zone is shown in the type that it keeps.
    const parameters = {
      ...createImportParameters(draft.choices),
      dryRun: true,
      replaceChanged: true,
    };
    const preview = await sendZoneImport(client, startUpload(draft.file, 'preview'), parameters);
    return { step: 'preview', draft, preview };
  }

  async function requestImport(draft: ImportDraft, replaceChanged: boolean): Promise<ImportState> {
    const parameters = { ...createImportParameters(draft.choices), replaceChanged };
    const upload = startUpload(draft.file, 'import');
    // An import whose reply is lost or cancelled may have been stored too.
    const result = await sendZoneImport(client, upload, parameters).finally(refreshZones);
    adapters.system.playHaptic('success');
    return { step: 'result', result, hasReplacedBoundaries: replaceChanged };
  }

  const isCancellable = transfer && (transfer.purpose !== 'import' || transfer.uploadProgress < 1);
  return {
    state,
    transfer,
    cancelTransfer: isCancellable ? () => transfer.controller.abort() : undefined,
    error,
    setState: (nextState) => {
      setError(null);
      setState(nextState);
    },
    updateChoices: (changes) => {
      if ('draft' in state) {
        const { draft } = state;
        setState({ ...state, draft: { ...draft, choices: { ...draft.choices, ...changes } } });
      }
    },
    pickFile: () => void runStep(inspectPickedFile),
    previewImport: (draft) => void runStep(() => requestPreview(draft)),
    importZones: (draft, replaceChanged) =>
      void runStep(() => requestImport(draft, replaceChanged)),
  };
}
