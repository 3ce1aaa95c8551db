// Installs the globals that the phone has and the command-line VM lacks, and no others.
import { AbortController } from 'abort-controller/dist/abort-controller';

declare function print(text: string): void;

// The VM's setTimeout queues a task, and ignores the delay.
const queueTask = setTimeout;
const activeTimers = new Set<object>();

function setTimer(callback: () => void, delayMs = 0): object {
  const timer = { dueTime: Date.now() + delayMs };
  function pollTimer(): void {
    if (activeTimers.has(timer) && Date.now() < timer.dueTime) {
      queueTask(pollTimer);
    } else if (activeTimers.delete(timer)) {
      callback();
    }
  }
  activeTimers.add(timer);
  queueTask(pollTimer);
  return timer;
}

class Utf8Encoder {
  encode(text = ''): Uint8Array {
    const binary = unescape(encodeURIComponent(text));
    const bytes = new Uint8Array(binary.length);
    for (let index = 0; index < binary.length; index += 1) {
      bytes[index] = binary.charCodeAt(index);
    }
    return bytes;
  }
}

function decodeBase64(text: string): string {
  const alphabet =
    'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
  return text.replace(/.{1,4}/g, group => {
    const digits = group.replace(/[=]/g, '');
    const value = [...digits.padEnd(4, 'A')].reduce(
      (sum, digit) => sum * 64 + alphabet.indexOf(digit),
      0,
    );
    const bytes = [65536, 256, 1].map(
      weight => Math.floor(value / weight) % 256,
    );
    return String.fromCharCode(...bytes.slice(0, digits.length - 1));
  });
}

function getElementAt(this: unknown[], index: number): unknown {
  return this[index < 0 ? this.length + index : index];
}

function getRandomValues(bytes: Uint8Array): Uint8Array {
  bytes.set(bytes.map(() => Math.random() * 256));
  return bytes;
}

// eslint-disable-next-line no-extend-native -- the phone's Hermes has Array.prototype.at.
Object.defineProperty(Array.prototype, 'at', { value: getElementAt });

Object.assign(globalThis, {
  self: globalThis,
  console: { log: print, warn: print, error: print },
  setTimeout: setTimer,
  clearTimeout: (timer: object) => activeTimers.delete(timer),
  AbortController,
  atob: decodeBase64,
  TextEncoder: Utf8Encoder,
  crypto: { getRandomValues },
});
