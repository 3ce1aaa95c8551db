export interface ByteRange {
  offset: number;
  length: number;
}

/** A validated absolute URL, or a range of it. */
export interface RemoteResource {
  url: string;
  byteRange: ByteRange | null;
}

export interface Segment extends RemoteResource {
  durationSec: number;
  /** Increases by one at each EXT-X-DISCONTINUITY. */
  discontinuitySequence: number;
  /** EXT-X-MAP. Segments that share an init segment share this object. */
  initSegment: RemoteResource | null;
  /** EXT-X-GAP: the segment occupies time, but has no media and must not be requested. */
  isGap: boolean;
}
