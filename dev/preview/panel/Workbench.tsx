import './panel.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement } from 'react';

import {
  NetworkSection,
  NotificationSection,
  PermissionSection,
  PositionSection,
} from './DeviceSections';
import { LoginSection, MailboxSection } from './ServerSections';

const ADDRESS_POLL_INTERVAL_MS = 500;
const queryClient = new QueryClient();
const initialUrl = window.location.href;

/** The app runs in an iframe, so that its window has a phone's size. */
export function Workbench(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const getPhoneWindow = () => frameRef.current?.contentWindow;

  // Mirrors the app's route in the address bar, so that a reload returns to it.
  useEffect(() => {
    const timer = setInterval(() => {
      const url = frameRef.current?.contentWindow?.location.href;
      if (url?.startsWith(window.origin)) window.history.replaceState(null, '', url);
    }, ADDRESS_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <QueryClientProvider client={queryClient}>
      <div className="workbench">
        <iframe ref={frameRef} title="Shoalbook on a phone" src={initialUrl} />
        <aside className="panel" aria-label="Development panel">
          <LoginSection onRestart={() => getPhoneWindow()?.location.replace('/')} />
          <MailboxSection />
          <NetworkSection />
          <PositionSection />
          <NotificationSection
            onTap={(zoneId) => getPhoneWindow()?.shoalbookPreview.tapNotification(zoneId)}
          />
          <PermissionSection />
        </aside>
      </div>
    </QueryClientProvider>
  );
}
