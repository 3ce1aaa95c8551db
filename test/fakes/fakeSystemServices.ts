import { createBufferedEmitter } from '../../src/domain/emitter';

export function createFakeShareReceiver() {
  const { subscribe, emit } = createBufferedEmitter();
  return { subscribe, shareText: emit };
}

export function createFakeClipboard() {
  const clipboard = {
    text: '',
    readText: async () => clipboard.text,
    writeText(text) {
      clipboard.text = text;
    },
  };
  return clipboard;
}

export function createFakeSystemLauncher() {
  return {
    openAppSettings: jest.fn(async () => {}),
    openMailDraft: jest.fn(async () => true),
  };
}
