import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '@/theme';

interface PullToRefreshProps extends Pick<
  RefreshControlProps,
  'children' | 'style' | 'progressViewOffset'
> {
  /** Must not reject. The spinner shows until it resolves. */
  onRefresh: () => Promise<unknown>;
}

/** The value for a list's `refreshControl`. */
export function PullToRefresh({ onRefresh, ...controlProps }: PullToRefreshProps): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);
  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      {...controlProps}
    />
  );
}
