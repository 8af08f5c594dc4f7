import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import type { ReactElement } from 'react';

import { describeError, isUnreachable } from '@/lib/errors';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** Takes the place of content that could not be loaded. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const isOffline = isUnreachable(error);
  return (
    <EmptyState
      illustration={isOffline ? 'seabird' : 'crustacean'}
      title={isOffline ? 'You’re offline' : 'That didn’t load'}
      message={describeError(error)}
      action={{ label: 'Try again', icon: ArrowClockwiseIcon, onPress: onRetry }}
    />
  );
}
