import { MAX_CONNECTIONS_PER_HOST } from '../../../domain/connections';

/** A lowered limit rises by one after this many accepted requests without a refusal. */
const RECOVERY_REQUEST_COUNT = 16;

export interface ConnectionLease {
  /** Resolves when the connection may be opened. */
  readonly grant: Promise<void>;
  recordAcceptance(): void;
  /** Returns true, and lowers the host's limit, when other connections can explain the refusal. */
  recordRefusal(): boolean;
  /** Ends the lease, or withdraws its request. */
  release(): void;
}

/** Shares each host's connections evenly among jobs. */
export interface ConnectionLimiter {
  /** onPreempt asks the holder to release the lease early, for a job that has fewer. */
  requestLease(
    url: string,
    jobId: string,
    onPreempt: () => void,
  ): ConnectionLease;
}

interface Connection {
  jobId: string;
  status: 'waiting' | 'granted' | 'accepted' | 'preempted';
  /** Whether another connection to the host was open at any time during this one. */
  wasConcurrent: boolean;
  onGrant(): void;
  onPreempt(): void;
}

interface Host {
  limit: number;
  acceptedRequestCount: number;
  /** In request order. */
  connections: Connection[];
}

function countConnections(connections: Connection[], jobId: string): number {
  return connections.filter(connection => connection.jobId === jobId).length;
}

function countAccepted({ connections }: Host): number {
  return connections.filter(({ status }) => status === 'accepted').length;
}

/** Returns the first of candidates whose job has the lowest score. */
function selectByJob(
  candidates: Connection[],
  getScore: (jobId: string) => number,
): Connection | undefined {
  const [selectedJobId] = [
    ...new Set(candidates.map(({ jobId }) => jobId)),
  ].sort((first, second) => getScore(first) - getScore(second));
  return candidates.find(({ jobId }) => jobId === selectedJobId);
}

function grantLeases({ connections, limit }: Host): void {
  const open = connections.filter(({ status }) => status !== 'waiting');
  while (open.length < limit) {
    const connection = selectByJob(
      connections.filter(({ status }) => status === 'waiting'),
      jobId => countConnections(open, jobId),
    );
    if (!connection) {
      break;
    }
    connection.status = 'granted';
    connection.onGrant();
    open.push(connection);
  }
  open.forEach(connection => {
    connection.wasConcurrent ||= open.length > 1;
  });
}

/** A part can take minutes on a slow link, too long for a new job to wait for its share. */
function preemptForJob({ connections }: Host, requestingJobId: string): void {
  const newestFirst = connections
    .filter(({ status }) => status === 'granted' || status === 'accepted')
    .reverse();
  const connection = selectByJob(
    newestFirst,
    jobId => -countConnections(newestFirst, jobId),
  );
  if (
    connection &&
    countConnections(newestFirst, connection.jobId) >
      countConnections(connections, requestingJobId)
  ) {
    connection.status = 'preempted';
    connection.onPreempt();
  }
}

function recordAcceptance(host: Host, connection: Connection): void {
  if (connection.status === 'granted') {
    connection.status = 'accepted';
  }
  host.acceptedRequestCount += 1;
  const increment =
    host.acceptedRequestCount % RECOVERY_REQUEST_COUNT === 0 ? 1 : 0;
  // Refusals can arrive before the responses that the server accepted at the same time.
  host.limit = Math.min(
    Math.max(host.limit + increment, countAccepted(host)),
    MAX_CONNECTIONS_PER_HOST,
  );
}

function recordRefusal(host: Host, { wasConcurrent }: Connection): boolean {
  host.acceptedRequestCount = 0;
  // The refusal of a sole connection shows that the connection count was not the cause.
  host.limit = wasConcurrent
    ? Math.max(Math.floor(host.limit / 2), countAccepted(host), 1)
    : MAX_CONNECTIONS_PER_HOST;
  return wasConcurrent;
}

export function createConnectionLimiter(): ConnectionLimiter {
  const hostsByName = new Map<string, Host>();

  return {
    requestLease(url, jobId, onPreempt) {
      // url is normalized, and a URL parser is too slow on Hermes to run for every segment.
      const hostName = url.split('/', 3)[2] ?? url;
      const host = hostsByName.get(hostName) ?? {
        limit: MAX_CONNECTIONS_PER_HOST,
        acceptedRequestCount: 0,
        connections: [],
      };
      hostsByName.set(hostName, host);
      const connection: Connection = {
        jobId,
        status: 'waiting',
        wasConcurrent: false,
        onGrant() {},
        onPreempt,
      };
      const grant = new Promise<void>(resolve => {
        connection.onGrant = resolve;
      });
      host.connections.push(connection);
      grantLeases(host);
      if (connection.status === 'waiting') {
        preemptForJob(host, jobId);
      }

      return {
        grant,
        recordAcceptance: () => recordAcceptance(host, connection),
        recordRefusal: () => recordRefusal(host, connection),
        release() {
          host.connections = host.connections.filter(
            other => other !== connection,
          );
          grantLeases(host);
          if (host.connections.length === 0) {
            hostsByName.delete(hostName);
          }
        },
      };
    },
  };
}
