import fc from 'fast-check';
import { AppError } from '../../../src/domain/errors';
import { getLabels, lookUp } from './lookupHarness';

function expectValidClip(clip) {
  const labels = getLabels(clip);
  expect(labels.length).toBeGreaterThan(0);
  expect([...new Set(labels)]).toEqual(labels);
  expect(clip.title).not.toBe('');
  for (const { height } of clip.options) {
    expect(height ?? 360).toBeGreaterThanOrEqual(360);
    expect(height ?? 360).toBeLessThanOrEqual(2160);
  }
}

function expectTypedError(error) {
  expect(error).toBeInstanceOf(AppError);
  expect(error).not.toMatchObject({ errorCode: 'unknown' });
  expect(error).not.toMatchObject({ errorCode: 'timeout' });
}

/** Asserts the outcome of a lookup for each set of resources that resourceSets generates. */
export function assertClipOrTypedError(resourceSets, numRuns = 400) {
  return fc.assert(
    fc.asyncProperty(resourceSets, resources =>
      lookUp(resources).then(expectValidClip, expectTypedError),
    ),
    { seed: 1, numRuns },
  );
}
