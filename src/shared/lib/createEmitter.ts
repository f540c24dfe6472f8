interface Emitter<Event> {
  emitEvent: (event: Event) => void;
  /** Returns a function that removes `listener`. */
  addListener: (listener: (event: Event) => void) => () => void;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emitEvent: event => listeners.forEach(listener => listener(event)),
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
