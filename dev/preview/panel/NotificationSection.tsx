import { useSyncExternalStore } from 'react';

import type { FakePushGateway } from '../../fakes/FakePushGateway';
import { Section } from './controls';

export function NotificationSection({
  pushGateway,
}: {
  pushGateway: FakePushGateway;
}) {
  const events = useSyncExternalStore(
    pushGateway.changes.subscribe,
    () => pushGateway.displayedEvents,
  );
  return (
    <Section title="Notifications">
      {events.length === 0 && (
        <p>Notifications appear here. Click one to open it.</p>
      )}
      {events.toReversed().map(event => (
        <button
          key={event.id}
          onClick={() => pushGateway.pressNotification(event)}
        >
          <strong>{event.title}</strong> {event.body}
        </button>
      ))}
    </Section>
  );
}
