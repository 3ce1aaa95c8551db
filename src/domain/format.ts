const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

function getUnitIndex(byteCount: number): number {
  // The thresholds are below each power of 1000, so that 999,600 bytes is not "1000 KB".
  const unitIndex = BYTE_UNITS.findIndex(
    (_, index) => byteCount < 999.5 * 1000 ** index,
  );
  return unitIndex === -1 ? BYTE_UNITS.length - 1 : unitIndex;
}

function formatInUnit(byteCount: number, unitIndex: number): string {
  const value = byteCount / 1000 ** unitIndex;
  return value < 9.95 && value > 0 && unitIndex > 1
    ? value.toFixed(1)
    : value.toFixed(0);
}

/** Formats in decimal units, as both phone systems do: "4.9 MB", "128 MB". */
export function formatBytes(byteCount: number): string {
  const unitIndex = getUnitIndex(byteCount);
  return `${formatInUnit(byteCount, unitIndex)} ${BYTE_UNITS[unitIndex]}`;
}

/** Formats bytesDone as a number in the unit of bytesTotal: the "79" of "79 of 128 MB". */
export function formatBytesInUnitOf(
  bytesDone: number,
  bytesTotal: number,
): string {
  return formatInUnit(bytesDone, getUnitIndex(bytesTotal));
}

export function formatSpeed(bytesPerSec: number): string {
  return `${formatBytes(bytesPerSec)}/s`;
}

/** Formats as "3:24" or "1:02:03". */
export function formatDuration(durationSec: number): string {
  const wholeSeconds = Math.round(durationSec);
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = Math.floor(wholeSeconds / 60) % 60;
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}
