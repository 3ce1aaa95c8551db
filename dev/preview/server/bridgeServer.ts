import { decode, encode } from '@msgpack/msgpack';
import type { WebSocket } from 'ws';
import { AppError, createAbortError } from '../../../src/domain/errors';
import {
  REPLACED_CLOSE_CODE,
  type PageMessage,
  type ServerMessage,
} from '../protocol';

const INVALID_DATA_CLOSE_CODE = 1007;

export interface CallContext {
  /** Aborts when the page aborts the call or disconnects. */
  signal: AbortSignal;
  /** Invokes the page's callback without waiting for it. */
  emitEvent(name: string, value: unknown): void;
  /** Invokes the page's callback and resolves with its return value. */
  requestValue<Value>(name: string, value: unknown): Promise<Value>;
}

export type BridgeMethod = (
  context: CallContext,
  ...parameters: never[]
) => Promise<unknown>;

interface RunningCall {
  abortController: AbortController;
  resolveReply?(value: unknown): void;
  completion?: Promise<void>;
}

export interface BridgeServer {
  acceptConnection(socket: WebSocket): void;
  /** Disconnects the page, and resolves once its calls have ended. */
  close(): Promise<void>;
}

/** Adapts a method that cannot be aborted and has no callbacks. */
export function ignoreContext<Parameters extends unknown[], Result>(
  method: (...parameters: Parameters) => Promise<Result>,
): (context: CallContext, ...parameters: Parameters) => Promise<Result> {
  return (_context, ...parameters) => method(...parameters);
}

function serializeError(callId: number, error: unknown): ServerMessage {
  return {
    type: 'error',
    callId,
    errorCode: error instanceof AppError ? error.errorCode : null,
    message: error instanceof Error ? error.message : String(error),
  };
}

/** Runs one page's calls, each after startBarrier. Returns the function that ends the session. */
function startSession(
  socket: WebSocket,
  methods: Map<string, BridgeMethod>,
  startBarrier: Promise<void>,
): () => Promise<void> {
  const calls = new Map<number, RunningCall>();

  function sendMessage(message: ServerMessage): void {
    socket.send(encode(message));
  }

  function createContext(callId: number, call: RunningCall): CallContext {
    const { signal } = call.abortController;
    return {
      signal,
      emitEvent: (name, value) =>
        sendMessage({
          type: 'callback',
          callId,
          name,
          value,
          expectsReply: false,
        }),
      requestValue: <Value>(name: string, value: unknown) =>
        new Promise<Value>((resolve, reject) => {
          call.resolveReply = resolve;
          signal.addEventListener('abort', () => reject(createAbortError()));
          sendMessage({
            type: 'callback',
            callId,
            name,
            value,
            expectsReply: true,
          });
        }),
    };
  }

  async function runCall(
    { callId, method, parameters }: Extract<PageMessage, { type: 'call' }>,
    call: RunningCall,
  ): Promise<void> {
    try {
      await startBarrier;
      const runMethod = methods.get(method);
      if (!runMethod) {
        throw new Error(`The bridge has no method ${method}.`);
      }
      const value = await runMethod(
        createContext(callId, call),
        ...(parameters as never[]),
      );
      sendMessage({ type: 'result', callId, value });
    } catch (error) {
      sendMessage(serializeError(callId, error));
    } finally {
      calls.delete(callId);
    }
  }

  function handleMessage(message: PageMessage): void {
    if (message.type === 'call') {
      const call: RunningCall = { abortController: new AbortController() };
      calls.set(message.callId, call);
      call.completion = runCall(message, call);
    } else if (message.type === 'abort') {
      calls.get(message.callId)?.abortController.abort();
    } else {
      calls.get(message.callId)?.resolveReply?.(message.value);
    }
  }

  function abortCalls(): void {
    calls.forEach(call => call.abortController.abort());
  }

  socket.on('message', (data: Buffer) => {
    if (socket.readyState !== socket.OPEN) {
      return;
    }
    try {
      handleMessage(decode(data) as PageMessage);
    } catch {
      socket.close(INVALID_DATA_CLOSE_CODE);
    }
  });
  socket.on('error', abortCalls).on('close', abortCalls);

  return async function endSession() {
    socket.close(REPLACED_CLOSE_CODE);
    abortCalls();
    await Promise.all([
      startBarrier,
      ...[...calls.values()].map(call => call.completion),
    ]);
  };
}

/**
 * Serves one page at a time, as a phone runs one process of an app: a new connection ends the
 * previous one, and its calls start only once the previous page's writes have stopped.
 */
export function createBridgeServer(
  methods: Record<string, BridgeMethod>,
): BridgeServer {
  const methodMap = new Map(Object.entries(methods));
  let endSession = async (): Promise<void> => {};
  return {
    acceptConnection(socket) {
      endSession = startSession(socket, methodMap, endSession());
    },
    close: () => endSession(),
  };
}
