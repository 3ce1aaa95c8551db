export const MAX_CONNECTIONS_PER_HOST = 16;

/** What servers answer when a client opens more connections than they allow. */
export const CONNECTION_REFUSAL_STATUSES: readonly number[] = [403, 429, 503];
