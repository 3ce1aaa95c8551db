import { AppError, getErrorCode, throwIfAborted } from '../../../domain/errors';
import type { NetworkMonitor } from '../../../domain/interfaces/device';
import type {
  HttpClient,
  HttpRequest,
  HttpResponse,
} from '../../../domain/interfaces/http';
import { validateUrl } from '../../../domain/links';
import { startTimeSlice } from '../timeSlice';
import { isHostBlocked, type HostFlags } from './hostFlags';
import { createHostLimiter } from './hostLimiter';
import { runWithTimeout } from './runWithTimeout';

// SESSION_TIMEOUT_MS includes the response bodies, because a live stream never reaches EOF.
const SESSION_TIMEOUT_MS = 15_000;

export interface AllowedUrl {
  url: string;
  host: string;
}

/** The only route to the network for one lookup, playlist read or thumbnail read. */
export interface Session {
  readonly signal: AbortSignal;
  /** Every host that requireAllowedHost has accepted. */
  readonly hosts: ReadonlySet<string>;
  isBlocked(host: string): boolean;
  requireAllowedHost(host: string): void;
  /** Throws 'invalid_link', 'private_host' or 'blocked_host'. */
  resolveUrl(reference: string, baseUrl?: string): AllowedUrl;
  /** Checks the URL before the request and after its redirects. Resolves for every status. */
  sendRequest(request: Omit<HttpRequest, 'signal'>): Promise<HttpResponse>;
}

/** Runs a task in a new Session. Rejects only with an AppError. */
export type SessionRunner = <Value>(
  runTask: (session: Session) => Promise<Value>,
  callerSignal?: AbortSignal,
) => Promise<Value>;

export function createSessionRunner(
  httpClient: HttpClient,
  networkMonitor: NetworkMonitor,
  hostFlags: HostFlags,
): SessionRunner {
  const runOnHost = createHostLimiter();

  async function requireConnection(): Promise<void> {
    if ((await networkMonitor.readConnection()) === 'offline') {
      throw new AppError('offline', 'The device has no connection.');
    }
  }

  async function sendWhenOnline(request: HttpRequest): Promise<HttpResponse> {
    await requireConnection();
    throwIfAborted(request.signal);
    try {
      return await httpClient.sendRequest(request);
    } catch (error) {
      if (getErrorCode(error) === 'network_error') {
        await requireConnection();
      }
      throw error;
    }
  }

  async function openSession(signal: AbortSignal): Promise<Session> {
    const blockedHosts = await hostFlags.readBlockedHosts();
    const hosts = new Set<string>();
    const session: Session = {
      signal,
      hosts,
      isBlocked: host => isHostBlocked(host, blockedHosts),
      requireAllowedHost(host) {
        if (session.isBlocked(host)) {
          throw new AppError('blocked_host', `Host ${host} is blocked.`);
        }
        hosts.add(host);
      },
      resolveUrl(reference, baseUrl) {
        const validation = validateUrl(reference, baseUrl);
        if (!validation.isValid) {
          throw new AppError(
            validation.errorCode,
            'reference is not a public http(s) URL.',
          );
        }
        session.requireAllowedHost(validation.host);
        return validation;
      },
      async sendRequest(request) {
        const { url, host } = session.resolveUrl(request.url);
        const response = await runOnHost(host, () =>
          sendWhenOnline({ ...request, url, signal }),
        );
        startTimeSlice();
        const finalUrl = session.resolveUrl(response.finalUrl).url;
        return { ...response, finalUrl };
      },
    };
    return session;
  }

  return (runTask, callerSignal) =>
    runWithTimeout(
      SESSION_TIMEOUT_MS,
      async signal => runTask(await openSession(signal)),
      callerSignal,
    ).catch(error => {
      throw error instanceof AppError
        ? error
        : new AppError('unknown', String(error));
    });
}
