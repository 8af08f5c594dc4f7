import { useEffect, useState, type ReactElement } from 'react';

import { useCodeRequest } from '@/hooks/account/useCodeRequest';
import { useSignInPurpose } from '@/hooks/account/useSignInPurpose';
import { navigateBack } from '@/hooks/navigateBack';
import { useServices } from '@/hooks/useServices';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactElement | null {
  const { session, toasts } = useServices();
  const { isSignInNeeded, accountEmail } = useSignInPurpose();
  const { request, isAwaitingCode } = useCodeRequest();
  const [abandonedEmail, setAbandonedEmail] = useState('');

  useEffect(() => {
    // A renewal returns to its screen; the welcome screen passes a signed-in user on.
    if (!isSignInNeeded) {
      navigateBack();
    }
  }, [isSignInNeeded]);

  if (!isSignInNeeded) {
    return null;
  }
  if (request && isAwaitingCode) {
    return (
      <CodeStep
        request={request}
        onBack={() => {
          setAbandonedEmail(request.email);
          session.codeRequest.clear().catch(toasts.showError);
        }}
      />
    );
  }
  return (
    <EmailStep
      initialEmail={accountEmail ?? request?.email ?? abandonedEmail}
      isRenewal={accountEmail !== null}
    />
  );
}
