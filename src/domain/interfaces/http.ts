/** Every HttpClient, Downloader and player sends this value, and no cookies or Referer. */
export const USER_AGENT = 'Amberclip';

export interface ResponseHead {
  status: number;
  /** Header names are lower case. */
  headers: Record<string, string | undefined>;
}

export interface HttpRequest {
  url: string;
  headers: Record<string, string>;
  /** Called once, when the headers arrive. Returns the maximum body size in bytes. */
  getBodyLimit(head: ResponseHead): number;
  signal: AbortSignal;
}

export interface HttpResponse extends ResponseHead {
  /** The URL after redirects. The caller validates it. */
  finalUrl: string;
  /** Null when Content-Length or the received bytes exceed the limit. */
  body: Uint8Array | null;
}

export interface HttpClient {
  /**
   * Sends a GET, follows redirects and resolves for every status. Has no timeout of its own.
   * Rejects with 'network_error' or 'aborted'.
   */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
}
