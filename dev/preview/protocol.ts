import type { ErrorCode } from '../../src/domain/errors';

export const BRIDGE_PATH = '/bridge';
export const APP_PAGE_PATH = '/app.html';

/** `/files/<path>` serves a file of the app's private directory. */
export const FILES_ROUTE = '/files/';
/** `/gallery/<assetId>` serves a gallery file. */
export const GALLERY_ROUTE = '/gallery/';
/** `/sample-hosts/<host>/<path>` serves a sample host, which the browser cannot resolve. */
export const SAMPLES_ROUTE = '/sample-hosts/';

/** The WebSocket close code for an app page that a newer one has replaced. */
export const REPLACED_CLOSE_CODE = 4000;

/** Messages are MessagePack, which carries response bodies as bytes. */
export type PageMessage =
  | { type: 'call'; callId: number; method: string; parameters: unknown[] }
  | { type: 'abort'; callId: number }
  | { type: 'reply'; callId: number; value: unknown };

export type ServerMessage =
  | { type: 'result'; callId: number; value: unknown }
  | {
      type: 'error';
      callId: number;
      errorCode: ErrorCode | null;
      message: string;
    }
  /** The page sends the callback's return value in a 'reply' when expectsReply is true. */
  | {
      type: 'callback';
      callId: number;
      name: string;
      value: unknown;
      expectsReply: boolean;
    };

export interface ServerInfo {
  rootDirectory: string;
  hasFfmpeg: boolean;
}

export interface GalleryFile {
  assetId: string;
  byteLength: number;
}
