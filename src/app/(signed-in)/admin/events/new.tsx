import type { ReactElement } from 'react';

import { EventForm } from '@/components/admin/events/EventForm';

export default function NewEventRoute(): ReactElement {
  return <EventForm event={null} />;
}
