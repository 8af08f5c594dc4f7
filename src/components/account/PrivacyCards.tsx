import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { FactList } from '@/components/common/FactList';

import { COLLECTION_FACTS, THIRD_PARTY_FACTS } from './privacyFacts';

export function PrivacyCards(): ReactElement {
  return (
    <>
      <Card title="What we collect, and who sees it">
        <FactList facts={COLLECTION_FACTS} />
      </Card>
      <Card title="What third parties receive">
        <FactList facts={THIRD_PARTY_FACTS} tone="warning" />
      </Card>
    </>
  );
}
