import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';

import { describeError } from '@/lib/errors';

import { Notice } from './Notice';

interface ErrorNoticeProps {
  /** Nothing is shown for `null` or `undefined`. */
  error: unknown;
  /** The user's wording for the error codes that this action can meet. */
  messagesByCode?: Record<string, string>;
}

/** Says why an action failed, usually above its button. */
export function ErrorNotice({ error, messagesByCode }: ErrorNoticeProps): ReactElement | null {
  return error ? (
    <Notice tone="danger" icon={WarningCircleIcon} title={describeError(error, messagesByCode)} />
  ) : null;
}
