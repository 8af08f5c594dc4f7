import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import { formatNumber } from '@/lib/formatting';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 50;

export interface FeatureRow {
  featureIndex: number;
  title: string;
  subtitle: string;
}

interface FeatureListCardProps extends Pick<ListRowProps, 'icon' | 'tone'> {
  title: string;
  rows: readonly FeatureRow[];
}

/** A file can have thousands of rows, so they are revealed a page at a time. */
export function FeatureListCard({
  title,
  rows,
  ...iconProps
}: FeatureListCardProps): ReactElement | null {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card title={title}>
      <View>
        {rows.slice(0, visibleCount).map(({ featureIndex, ...texts }) => (
          <ListRow key={featureIndex} {...iconProps} {...texts} />
        ))}
      </View>
      {rows.length > visibleCount && (
        <Button
          label={`Show more (${formatNumber(rows.length - visibleCount)})`}
          variant="text"
          onPress={() => setVisibleCount(visibleCount + PAGE_ROW_COUNT)}
        />
      )}
    </Card>
  );
}
