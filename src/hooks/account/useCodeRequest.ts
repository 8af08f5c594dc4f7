import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import { isCodeCurrent, type CodeRequest } from '@/lib/signIn';

interface CodeRequestState {
  request: CodeRequest | null;
  /** Decided for the time at which the screen opened, so that it never changes under the user. */
  isAwaitingCode: boolean;
}

export function useCodeRequest(): CodeRequestState {
  const request = useStore(useServices().session.codeRequest.store);
  const [openedAt] = useState(Date.now);
  return { request, isAwaitingCode: request !== null && isCodeCurrent(request, openedAt) };
}
