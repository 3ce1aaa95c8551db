import type { ResponseHead } from './http';

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** Absolute path. An existing file is overwritten, never appended to. */
  destinationPath: string;
  /** Enforced by the system while JavaScript is suspended. */
  allowsMobileData: boolean;
  signal: AbortSignal;
  /** Called at most once, before the first onProgress. Aborting signal here rejects the body. */
  onResponse(head: ResponseHead): void;
  /** receivedBytes is the total for this destinationPath. */
  onProgress(receivedBytes: number): void;
}

export interface Downloader {
  /**
   * True on iOS, where the system runs submitted transfers while JavaScript is suspended and
   * limits their connections itself.
   */
  readonly runsWhileSuspended: boolean;

  /**
   * Transfers one response body into one file, following redirects. Resolves for every status;
   * only a 2xx body is a usable file, and the caller verifies its length. Has no stall timeout.
   * Rejects with 'network_error', 'not_enough_storage' or 'aborted', after the last write.
   *
   * After a rejection Android leaves a prefix of the body at destinationPath. iOS leaves no
   * file; a later call with the same destinationPath continues the transfer when it can.
   */
  downloadFile(request: TransferRequest): Promise<ResponseHead>;

  /**
   * Lists the destination paths of transfers that an earlier process submitted to the system,
   * running or finished. downloadFile with such a path adopts the transfer and its response.
   */
  listDetachedTransfers(): Promise<string[]>;

  /** Cancels the detached transfers, and drops the resume data, under directoryPath. */
  discardTransfers(directoryPath: string): Promise<void>;
}
