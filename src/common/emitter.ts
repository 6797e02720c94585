import type { Unsubscribe } from '../device/subscription';

/** A typed channel for one kind of event. */
export class Emitter<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  addListener(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emitEvent(event: Event): void {
    for (const listener of [...this.listeners]) {
      listener(event);
    }
  }

  waitForEvent(): Promise<Event> {
    return new Promise(resolve => {
      const unsubscribe = this.addListener(event => {
        unsubscribe();
        resolve(event);
      });
    });
  }
}
