import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useZoneImport, type ZoneImport } from '@/hooks/adminZones/useZoneImport';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

import { FileStep } from './FileStep';
import { NamesStep } from './NamesStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import { TypesStep } from './TypesStep';

function renderStep(flow: ZoneImport): ReactElement {
  const { state } = flow;
  switch (state.step) {
    case 'file':
      return <FileStep flow={flow} />;
    case 'names':
      return <NamesStep flow={flow} draft={state.draft} />;
    case 'types':
      return <TypesStep flow={flow} draft={state.draft} />;
    case 'preview':
      return <PreviewStep flow={flow} draft={state.draft} preview={state.preview} />;
    case 'result':
      return <ResultStep {...state} />;
  }
}

export function ZoneImportScreen(): ReactElement {
  const flow = useZoneImport();
  const { state, transfer } = flow;
  const guard = useDiscardGuard('draft' in state);
  return (
    <>
      {renderStep(flow)}
      {guard.isAsking && (
        <ConfirmDialog
          title="Leave the import?"
          message={
            transfer?.purpose === 'import'
              ? 'It carries on while the app is open, but you won’t see how it ends.'
              : 'Your choices for this file won’t be kept.'
          }
          confirmLabel="Leave"
          cancelLabel="Stay"
          isDestructive
          onConfirm={guard.confirmExit}
          onCancel={guard.cancelExit}
        />
      )}
    </>
  );
}
