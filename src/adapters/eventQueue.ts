import type { EventSource } from '../types/platform';

/** Keeps the events that arrive before the app has started, and passes them to its one listener. */
export function createEventQueue<Event>(): EventSource<Event> & { emit(event: Event): void } {
  const pendingEvents: Event[] = [];
  let listener: ((event: Event) => void) | null = null;
  return {
    emit: event => (listener ? listener(event) : void pendingEvents.push(event)),
    subscribe(newListener) {
      listener = newListener;
      pendingEvents.splice(0).forEach(event => newListener(event));
      return () => {
        listener = null;
      };
    },
  };
}
