import { AppError } from '../../../domain/errors';
import type { LocalTrack } from '../../../domain/interfaces/transcoder';
import type { TrimRange } from '../../../domain/job';
import type { RemoteResource, Segment } from '../../../domain/playlist';
import type { Resource } from './parts';

export interface TrackPlan {
  /** Its paths are resource names. */
  track: LocalTrack;
  resources: { resource: Resource; startSec: number }[];
  /** The share of the playlist's duration that is downloaded. */
  durationFraction: number;
}

/** Plans the segments that overlap trimRange, or all of them without one. */
export function planTrack(
  trackName: string,
  segments: readonly Segment[],
  trimRange: TrimRange | null,
): TrackPlan {
  const track: LocalTrack = { startSec: 0, segments: [] };
  const resources: TrackPlan['resources'] = [];
  const initNames = new Map<RemoteResource, string>();
  let elapsedSec = 0;
  let selectedSec = 0;

  function addResource(id: string, { url, byteRange }: RemoteResource): string {
    const resource: Resource = {
      name: `${trackName}-${id}.ts`,
      url,
      byteRange,
      byteLength: byteRange?.length ?? null,
      validator: null,
      acceptsRanges: null,
    };
    resources.push({ resource, startSec: elapsedSec });
    return resource.name;
  }

  function addInitSegment(initSegment: RemoteResource): string {
    const name =
      initNames.get(initSegment) ??
      addResource(`init-${initNames.size}`, initSegment);
    initNames.set(initSegment, name);
    return name;
  }

  segments.forEach((segment, index) => {
    const { durationSec, discontinuitySequence, initSegment } = segment;
    const endSec = elapsedSec + durationSec;
    if (trimRange && endSec <= trimRange.startSec) {
      track.startSec = endSec;
    } else if (!trimRange || elapsedSec < trimRange.endSec) {
      const initPath = initSegment && addInitSegment(initSegment);
      const path = segment.isGap ? null : addResource(String(index), segment);
      track.segments.push({
        path,
        initPath,
        durationSec,
        discontinuitySequence,
      });
      selectedSec += durationSec;
    }
    elapsedSec = endSec;
  });

  if (track.segments.every(({ path }) => path === null)) {
    throw new AppError(
      trimRange ? 'invalid_trim_range' : 'invalid_media',
      `The ${trackName} track has no segment to download.`,
    );
  }
  const durationFraction = elapsedSec > 0 ? selectedSec / elapsedSec : 1;
  return { track, resources, durationFraction };
}

/** Omits each URL's query and directories, because either can hold a signature. */
export function createHlsFingerprint(plans: readonly TrackPlan[]): string {
  return plans
    .flatMap(plan => plan.resources)
    .map(({ resource: { name, url, byteRange }, startSec }) => {
      const path = url.replace(/[?#].*/, '');
      const fileName = path.slice(path.lastIndexOf('/') + 1);
      const range = byteRange ? `${byteRange.length}@${byteRange.offset}` : '';
      return `${name} ${fileName} ${range} ${startSec}`;
    })
    .join('\n');
}
