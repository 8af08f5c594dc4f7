import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import type { ReactElement } from 'react';

import { SKIP_REASONS } from '@/lib/adminZoneImportMessages';
import type { SkippedFeature } from '@/services/api/generated';

import { FeatureListCard } from './FeatureListCard';

interface SkippedCardProps {
  title: string;
  features: readonly SkippedFeature[];
}

export function SkippedCard({ title, features }: SkippedCardProps): ReactElement {
  const rows = features.map(({ featureIndex, name, code }) => ({
    featureIndex,
    title: name === null ? `Shape ${featureIndex + 1}` : `${name} (shape ${featureIndex + 1})`,
    subtitle: SKIP_REASONS[code],
  }));
  return <FeatureListCard title={title} icon={MinusCircleIcon} rows={rows} />;
}
