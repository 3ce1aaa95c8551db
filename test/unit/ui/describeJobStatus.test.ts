import { describeJobStatus } from '../../../src/screens/Queue/describeJobStatus';

const MB = 1_000_000;

function describeTransfer(progress) {
  return describeJobStatus(
    { state: 'downloading', bytesDone: 0, bytesTotal: null },
    {
      progress: { bytesPerSec: null, retryAtMs: null, ...progress },
      waitReason: null,
      isNext: false,
      nowMs: 0,
    },
  );
}

test('shows speed, size and time left', () => {
  expect(
    describeTransfer({
      bytesDone: 78 * MB,
      bytesTotal: 128 * MB,
      bytesPerSec: 10 * MB,
    }),
  ).toMatchObject({
    speed: '10 MB/s',
    detail: '78 of 128 MB · 5 s left',
  });
});

test('shows hours and minutes for a long transfer', () => {
  expect(
    describeTransfer({
      bytesDone: 100 * MB,
      bytesTotal: 4600 * MB,
      bytesPerSec: MB,
    }).detail,
  ).toBe('0.1 of 4.6 GB · 1 h 15 min left');
});

test('is indeterminate when the size is unknown', () => {
  expect(
    describeTransfer({ bytesDone: 12 * MB, bytesTotal: null, bytesPerSec: MB }),
  ).toMatchObject({ detail: '12 MB', fraction: null });
});

test('does not pass 100% when the size was underestimated', () => {
  expect(
    describeTransfer({ bytesDone: 30 * MB, bytesTotal: 20 * MB }).fraction,
  ).toBe(1);
});

test('counts down to the next automatic retry', () => {
  expect(
    describeTransfer({ bytesDone: MB, bytesTotal: 2 * MB, retryAtMs: 7400 })
      .detail,
  ).toBe('Retrying in 8 s');
});
