import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { CodeScene } from '@/components/onboarding/scenes';
import { useAction } from '@/hooks/useAction';
import { useResendCountdown } from '@/hooks/account/useResendCountdown';
import { useVerifyCode } from '@/hooks/account/useVerifyCode';
import { useServices } from '@/hooks/useServices';
import { hasErrorCode, isUnreachable } from '@/lib/errors';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  getSignInMessages,
  type CodeRequest,
} from '@/lib/signIn';

import { CodeInput } from './CodeInput';
import { SignInLayout } from './SignInLayout';

interface CodeStepProps {
  request: CodeRequest;
  onBack: () => void;
}

export function CodeStep({ request: { email, sentAt }, onBack }: CodeStepProps): ReactElement {
  const { session, toasts } = useServices();
  const [code, setCode] = useState('');
  const remainingSeconds = useResendCountdown(sentAt);
  const verify = useVerifyCode(email);
  const resend = useAction(async () => {
    verify.clearError();
    await session.codeRequest.sendCode(email);
    setCode('');
    toasts.showSuccess('New code sent');
  });
  const isCodeRefused = hasErrorCode(verify.error, 'invalid_code');
  const requestError = isCodeRefused ? null : (verify.error ?? resend.error);
  // A refused code is cleared, so that the next one can be typed or pasted at once.
  const shownCode = isCodeRefused ? '' : code;

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    verify.clearError();
    resend.clearError();
    if (nextCode.length === CODE_LENGTH && nextCode !== shownCode) {
      void verify.run(nextCode);
    }
  }

  return (
    <SignInLayout
      title="Check your email"
      text={
        <>
          We sent a code that works for {CODE_LIFETIME_MINUTES} minutes to{' '}
          <AppText variant="bodyStrong">{email}</AppText>
        </>
      }
      picture={<CodeScene />}
      onBack={onBack}
      footer={
        <>
          <ErrorNotice error={requestError} messagesByCode={getSignInMessages(requestError)} />
          <Button
            label={isUnreachable(verify.error) ? 'Try again' : 'Continue'}
            isDisabled={shownCode.length < CODE_LENGTH}
            isBusy={verify.isRunning}
            onPress={() => verify.run(code)}
          />
        </>
      }
    >
      <CodeInput
        code={shownCode}
        error={isCodeRefused ? 'Code not valid' : undefined}
        onChange={changeCode}
      />
      <Button
        label={
          remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'
        }
        variant="text"
        isDisabled={remainingSeconds > 0}
        isBusy={resend.isRunning}
        onPress={resend.run}
      />
    </SignInLayout>
  );
}
