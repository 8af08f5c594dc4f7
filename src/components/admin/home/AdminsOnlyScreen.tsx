import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';

export function AdminsOnlyScreen(): ReactElement {
  return (
    <Screen title="Admin console">
      <EmptyState
        illustration="crustacean"
        title="This part is for admins"
        message="If you look after zones, events or projects, ask your organisation to make you an admin."
        action={{ label: 'Back to the map', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
