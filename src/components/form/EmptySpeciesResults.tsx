import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';

interface EmptySpeciesResultsProps {
  isTableMissing: boolean;
  hasQuery: boolean;
  allowsFreeText: boolean;
}

export function EmptySpeciesResults({
  isTableMissing,
  hasQuery,
  allowsFreeText,
}: EmptySpeciesResultsProps): ReactElement {
  const sync = useAction(useAccount().syncEverything);

  if (isTableMissing) {
    const advice = allowsFreeText ? ' For now, type the name in your own words.' : '';
    return (
      <EmptyState
        illustration="turtle"
        title="No species list yet"
        message={`It downloads once, as soon as you have signal.${advice}`}
        action={{
          label: 'Try again',
          variant: 'secondary',
          isBusy: sync.isRunning,
          onPress: sync.run,
        }}
      />
    );
  }
  return hasQuery ? (
    <EmptyState
      illustration="cephalopod"
      title="No match in the list"
      message="Try another spelling or name."
    />
  ) : (
    <EmptyState
      illustration="fish"
      title="What was it?"
      message="Search by any name you know it by. It works with no signal."
    />
  );
}
