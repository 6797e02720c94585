import { EventEmitter } from 'node:events';

/** An emitter with React Native's subscription objects. */
export class FakeEvents extends EventEmitter {
  addSubscription = (name: string, listener: (event: never) => void) => {
    this.on(name, listener);
    return { remove: () => this.off(name, listener) };
  };
}
