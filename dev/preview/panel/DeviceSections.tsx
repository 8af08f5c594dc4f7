import type { ReactElement } from 'react';

import { POSITIONS } from '../../positions';
import { updatePreviewState, usePreviewState } from '../state';
import { Select } from './Select';

export function NetworkSection(): ReactElement {
  const { isOffline, fault } = usePreviewState();
  return (
    <section>
      <h2>Network</h2>
      <label>
        Offline
        <input
          type="checkbox"
          checked={isOffline}
          onChange={(event) => updatePreviewState({ isOffline: event.target.checked })}
        />
      </label>
      <Select
        label="Server answers"
        value={fault?.kind ?? 'none'}
        options={{
          none: 'Normally',
          timeout: 'Timeout',
          serverError: '503',
          rateLimited: '429',
          unreachable: 'Unreachable',
          droppedReply: 'Applies, reply lost',
        }}
        onChange={(kind) => updatePreviewState({ fault: kind === 'none' ? null : { kind } })}
      />
    </section>
  );
}

function moveToTypedPosition(form: FormData): void {
  const [lat = NaN, lng = NaN] = String(form.get('coordinates')).split(',').map(Number);
  if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) updatePreviewState({ position: { lat, lng } });
}

export function PositionSection(): ReactElement {
  const position = usePreviewState((state) => state.position);
  const coordinates = position ? `${position.lat}, ${position.lng}` : '';
  return (
    <section>
      <h2>Position</h2>
      {Object.values(POSITIONS).map(({ label, lat, lng }) => (
        <button key={label} onClick={() => updatePreviewState({ position: { lat, lng } })}>
          {label}
        </button>
      ))}
      <button onClick={() => updatePreviewState({ position: null })}>No GPS fix</button>
      <form action={moveToTypedPosition}>
        <label>
          Lat, lng
          <input key={coordinates} name="coordinates" defaultValue={coordinates} size={18} />
          <button>Move</button>
        </label>
      </form>
    </section>
  );
}

export function PermissionSection(): ReactElement {
  const state = usePreviewState();
  const locationOptions = { background: 'Always', foreground: 'While using', denied: 'Denied' };
  const notificationOptions = { granted: 'Allowed', denied: 'Denied' };
  return (
    <section>
      <h2>Permissions</h2>
      <Select
        label="Location"
        value={state.locationPermission}
        options={{ undetermined: 'Not asked', ...locationOptions }}
        onChange={(locationPermission) => updatePreviewState({ locationPermission })}
      />
      <Select
        label="Location, when asked"
        value={state.locationAnswer}
        options={locationOptions}
        onChange={(locationAnswer) => updatePreviewState({ locationAnswer })}
      />
      <Select
        label="Notifications"
        value={state.notificationPermission}
        options={{ undetermined: 'Not asked', ...notificationOptions }}
        onChange={(notificationPermission) => updatePreviewState({ notificationPermission })}
      />
      <Select
        label="Notifications, when asked"
        value={state.notificationAnswer}
        options={notificationOptions}
        onChange={(notificationAnswer) => updatePreviewState({ notificationAnswer })}
      />
      <label>
        Camera denied
        <input
          type="checkbox"
          checked={state.isCameraDenied}
          onChange={(event) => updatePreviewState({ isCameraDenied: event.target.checked })}
        />
      </label>
    </section>
  );
}

export function NotificationSection({ onTap }: { onTap: (zoneId: string) => void }): ReactElement {
  const notifications = usePreviewState((state) => state.notifications);
  return (
    <section>
      <h2>Notifications</h2>
      {notifications.length === 0 && <p>None yet. Move into a zone to get one.</p>}
      {[...notifications].reverse().map(({ title, body, zoneId }, index) => (
        <button key={index} onClick={() => onTap(zoneId)}>
          <strong>{title}</strong> {body}
        </button>
      ))}
    </section>
  );
}
