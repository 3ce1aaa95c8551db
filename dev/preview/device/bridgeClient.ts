import { decode, encode } from '@msgpack/msgpack';
import { AppError, throwIfAborted } from '../../../src/domain/errors';
import {
  BRIDGE_PATH,
  REPLACED_CLOSE_CODE,
  type PageMessage,
  type ServerMessage,
} from '../protocol';
import type { BridgeMethods } from '../server/bridgeMethods';

type MethodName = keyof BridgeMethods;
type MethodParameters<Name extends MethodName> =
  Parameters<BridgeMethods[Name]> extends [unknown?, ...infer Rest]
    ? Rest
    : never;
type MethodResult<Name extends MethodName> = Promise<
  Awaited<ReturnType<BridgeMethods[Name]>>
>;

export interface CallOptions {
  signal?: AbortSignal;
  callbacks?: Record<string, (value: never) => unknown>;
}

interface PendingCall extends CallOptions {
  resolve(value: unknown): void;
  reject(error: Error): void;
}

export type DisconnectReason = 'replaced' | 'serverStopped';

export interface BridgeClient {
  /** After an abort, settles only once the server has stopped the work. */
  callMethod<Name extends MethodName>(
    method: Name,
    parameters: MethodParameters<Name>,
    options?: CallOptions,
  ): MethodResult<Name>;
  /** Returns a function that calls method with its arguments. */
  bindMethod<Name extends MethodName>(
    method: Name,
  ): (...parameters: MethodParameters<Name>) => MethodResult<Name>;
}

/** Calls never settle after a disconnect, as nothing runs in a process that has ended. */
export async function connectBridge(
  onDisconnect: (reason: DisconnectReason) => void,
): Promise<BridgeClient> {
  const socket = new WebSocket(`ws://${location.host}${BRIDGE_PATH}`);
  const pendingCalls = new Map<number, PendingCall>();
  let nextCallId = 0;

  function sendMessage(message: PageMessage): void {
    if (socket.readyState === WebSocket.OPEN) {
      socket.send(encode(message));
    }
  }

  function handleMessage(message: ServerMessage, call: PendingCall): void {
    if (message.type === 'result') {
      call.resolve(message.value);
    } else if (message.type === 'error') {
      call.reject(
        message.errorCode
          ? new AppError(message.errorCode, message.message)
          : new Error(message.message),
      );
    } else if (!call.signal?.aborted) {
      const value = call.callbacks?.[message.name]?.(message.value as never);
      if (message.expectsReply) {
        sendMessage({ type: 'reply', callId: message.callId, value });
      }
    }
  }

  async function callMethod(
    method: string,
    parameters: unknown[],
    options: CallOptions = {},
  ): Promise<unknown> {
    const { signal = new AbortController().signal } = options;
    const callId = nextCallId++;
    const sendAbort = (): void => sendMessage({ type: 'abort', callId });
    throwIfAborted(signal);
    signal.addEventListener('abort', sendAbort);
    try {
      const value = await new Promise((resolve, reject) => {
        pendingCalls.set(callId, { ...options, resolve, reject });
        sendMessage({ type: 'call', callId, method, parameters });
      });
      // The call can succeed while the abort message is in transit.
      throwIfAborted(signal);
      return value;
    } finally {
      pendingCalls.delete(callId);
      signal.removeEventListener('abort', sendAbort);
    }
  }

  socket.binaryType = 'arraybuffer';
  socket.addEventListener('message', event => {
    const message = decode(event.data) as ServerMessage;
    const call = pendingCalls.get(message.callId);
    if (call) {
      handleMessage(message, call);
    }
  });
  socket.addEventListener('close', event =>
    onDisconnect(
      event.code === REPLACED_CLOSE_CODE ? 'replaced' : 'serverStopped',
    ),
  );
  await new Promise(resolve => socket.addEventListener('open', resolve));

  return {
    callMethod,
    bindMethod:
      method =>
      (...parameters) =>
        callMethod(method, parameters),
  } as BridgeClient;
}
