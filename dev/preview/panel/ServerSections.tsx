import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { listMail, requestSession, TEST_LOGINS } from '../../testLogins';
import { erasePhone } from '../adapters/storage';
import { updatePreviewState, usePreviewState } from '../state';

const MAILBOX_POLL_INTERVAL_MS = 1500;
const SHOWN_MAIL_COUNT = 3;

export function LoginSection({ onRestart }: { onRestart: () => void }): ReactElement {
  const apiUrl = usePreviewState((state) => state.apiUrl);
  const signIn = useMutation({
    mutationFn: (email: string) => requestSession(apiUrl, email),
    onSuccess(pendingSession) {
      updatePreviewState({
        pendingSession,
        locationPermission: 'background',
        notificationPermission: 'granted',
      });
      onRestart();
    },
  });

  async function reinstallApp(): Promise<void> {
    await erasePhone();
    updatePreviewState({ ...usePreviewState.getInitialState(), apiUrl });
    onRestart();
  }

  return (
    <section>
      <h2>Test logins</h2>
      <p>Each erases the simulated phone first.</p>
      {Object.entries(TEST_LOGINS).map(([role, email]) => (
        <button key={role} onClick={() => signIn.mutate(email)}>
          {email} ({role})
        </button>
      ))}
      <button onClick={reinstallApp}>Fresh install</button>
      {signIn.error && <p role="alert">Sign-in failed: {signIn.error.message}</p>}
    </section>
  );
}

export function MailboxSection(): ReactElement {
  const apiUrl = usePreviewState((state) => state.apiUrl);
  const mailbox = useQuery({
    queryKey: ['mailbox', apiUrl],
    queryFn: () => listMail(apiUrl),
    refetchInterval: MAILBOX_POLL_INTERVAL_MS,
    retry: false,
  });
  return (
    <section>
      <h2>Mailbox</h2>
      {mailbox.isError && <p>The API at {apiUrl} does not answer.</p>}
      {mailbox.data?.length === 0 && <p>Sign-in codes appear here.</p>}
      {mailbox.data?.slice(0, SHOWN_MAIL_COUNT).map((mail, index) => (
        <p key={index}>
          <strong>{mail.subject}</strong>
          <br />
          {mail.to}
        </p>
      ))}
    </section>
  );
}
