/** 'wifi' is any unmetered connection, including Ethernet. */
export type Connection = 'wifi' | 'mobile' | 'offline';

export type WaitReason = 'wifi' | 'connection';

/** Returns what queued jobs are waiting for, or null when the network allows downloads. */
export function getWaitReason(
  connection: Connection,
  wifiOnly: boolean,
): WaitReason | null {
  if (connection === 'offline') {
    return 'connection';
  }
  return wifiOnly && connection === 'mobile' ? 'wifi' : null;
}
