/**
 * Calls between the page and the dev process. Unlike plain JSON-RPC, arguments
 * may hold the ArrayBuffers, callbacks and AbortSignals of Device's interfaces.
 */

type RpcMessage =
  | { type: 'call'; id: number; method: string; args: unknown[] }
  | {
      type: 'result';
      id: number;
      value?: unknown;
      error?: { message: string; code?: string };
    }
  | { type: 'callback'; id: number; index: number; args: unknown[] }
  | { type: 'abort'; id: number };

type Callback = (...args: unknown[]) => void;

interface OutgoingCall {
  resolve(value: unknown): void;
  reject(error: Error): void;
  callbacks: Callback[];
}

export type CallHandler = (method: string, args: unknown[]) => unknown;

function encodeBytes(_key: string, value: unknown): unknown {
  if (value instanceof Float32Array) {
    return { $floats: Array.from(value) };
  }
  return value instanceof ArrayBuffer
    ? { $bytes: Array.from(new Uint8Array(value)) }
    : value;
}

export class RpcPeer {
  private nextCallId = 0;
  private readonly outgoingCalls = new Map<number, OutgoingCall>();
  private readonly incomingControllers = new Map<number, AbortController>();

  constructor(
    private readonly sendText: (text: string) => void,
    private readonly handleCall?: CallHandler,
  ) {}

  callMethod<Result>(method: string, args: unknown[]): Promise<Result> {
    const id = this.nextCallId++;
    const callbacks: Callback[] = [];
    const text = JSON.stringify(
      { type: 'call', id, method, args },
      (key, value) => {
        if (typeof value === 'function') {
          return { $callback: callbacks.push(value) - 1, id };
        }
        if (value instanceof AbortSignal) {
          value.addEventListener('abort', () =>
            this.sendMessage({ type: 'abort', id }),
          );
          return { $signal: value.aborted, id };
        }
        return encodeBytes(key, value);
      },
    );
    return new Promise((resolve, reject) => {
      this.outgoingCalls.set(id, { resolve, reject, callbacks });
      this.sendText(text);
    });
  }

  async receiveText(text: string): Promise<void> {
    // A reviver slows parsing several times over, and query results need none.
    const reviver = text.includes('{"$')
      ? (_key: string, value: unknown) => this.decodeValue(value)
      : undefined;
    const message: RpcMessage = JSON.parse(text, reviver);
    const outgoingCall = this.outgoingCalls.get(message.id);
    if (message.type === 'call') {
      await this.answerCall(message.id, message.method, message.args);
    } else if (message.type === 'abort') {
      this.incomingControllers.get(message.id)?.abort();
    } else if (message.type === 'callback') {
      outgoingCall?.callbacks[message.index]?.(...message.args);
    } else {
      this.outgoingCalls.delete(message.id);
      if (message.error) {
        outgoingCall?.reject(Object.assign(new Error(), message.error));
      } else {
        outgoingCall?.resolve(message.value);
      }
    }
  }

  /** Aborts the other side's running calls and rejects ours. */
  closePeer(reason: string): void {
    this.incomingControllers.forEach(controller => controller.abort());
    this.outgoingCalls.forEach(call => call.reject(new Error(reason)));
    this.outgoingCalls.clear();
  }

  private async answerCall(
    id: number,
    method: string,
    args: unknown[],
  ): Promise<void> {
    try {
      this.sendMessage({
        type: 'result',
        id,
        value: await this.handleCall?.(method, args),
      });
    } catch (error) {
      this.sendMessage({
        type: 'result',
        id,
        error: { ...(error as Error), message: (error as Error).message },
      });
    } finally {
      this.incomingControllers.delete(id);
    }
  }

  private decodeValue(value: unknown): unknown {
    const { $bytes, $floats, $callback, $signal, id } = (value ?? {}) as {
      $bytes?: number[];
      $floats?: number[];
      $callback?: number;
      $signal?: boolean;
      id: number;
    };
    if ($bytes !== undefined) {
      return Uint8Array.from($bytes).buffer;
    }
    if ($floats !== undefined) {
      return Float32Array.from($floats);
    }
    if ($callback !== undefined) {
      return (...args: unknown[]) =>
        this.sendMessage({ type: 'callback', id, index: $callback, args });
    }
    if ($signal !== undefined) {
      const controller = new AbortController();
      this.incomingControllers.set(id, controller);
      return $signal ? AbortSignal.abort() : controller.signal;
    }
    return value;
  }

  private sendMessage(message: RpcMessage): void {
    const hasBytes =
      message.type === 'result' &&
      (message.value instanceof ArrayBuffer ||
        message.value instanceof Float32Array);
    this.sendText(JSON.stringify(message, hasBytes ? encodeBytes : undefined));
  }
}
