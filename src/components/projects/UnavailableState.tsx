import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { navigateBack } from '@/hooks/navigateBack';

const TEXTS = {
  project: {
    title: 'You’re not in this project',
    message: 'Records that weren’t sent are kept under Projects.',
  },
  closedProject: { title: 'This project has closed', message: 'It takes no new records.' },
  record: { title: 'This record isn’t here', message: 'Look for it in its project’s list.' },
};

export function UnavailableState({ subject }: { subject: keyof typeof TEXTS }): ReactElement {
  return (
    <EmptyState
      illustration="jellyfish"
      {...TEXTS[subject]}
      action={{ label: 'Go back', variant: 'secondary', onPress: navigateBack }}
    />
  );
}
