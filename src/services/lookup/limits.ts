const MEBIBYTE = 1024 * 1024;

export const MAX_PAGE_BYTES = 5 * MEBIBYTE;
export const MAX_PLAYLIST_BYTES = 10 * MEBIBYTE;
export const MAX_HEADER_BYTES = 16 * MEBIBYTE;
export const MAX_THUMBNAIL_BYTES = 5 * MEBIBYTE;
export const MAX_SEGMENT_COUNT = 50_000;

/** From a server that ignores Range, a file up to this size is read whole for its header. */
export const MAX_UNRANGED_FILE_BYTES = 5 * MEBIBYTE;

/** Holds most headers, and takes 50 ms on a connection throttled to 1.25 MB/s. */
export const PROBE_BYTES = 64 * 1024;
