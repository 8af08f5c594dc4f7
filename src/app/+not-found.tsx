import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';

export default function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Shoalbook">
      <EmptyState
        illustration="jellyfish"
        title="Nothing here"
        message="This link doesn’t lead anywhere in Shoalbook."
        action={{ label: 'Open the map', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
