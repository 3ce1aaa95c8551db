import fc from 'fast-check';
import { createFileName } from '../../../src/domain/fileNames';

function createVideoName(title, copyNumber = 1) {
  return createFileName(
    { title, label: '720p MP4', container: 'mp4' },
    copyNumber,
  );
}

test.each([
  ['Harbour', 'Harbour (720p MP4).mp4'],
  ['...and then', 'and then (720p MP4).mp4'],
  ['../a/b', 'a b (720p MP4).mp4'],
  ['What?\n"Now": 1|2', 'What Now 1 2 (720p MP4).mp4'],
  ['clip\u202e3pm.', 'clip3pm. (720p MP4).mp4'],
  ['Cafe\u0301 \ud83d', 'Caf\u00e9 (720p MP4).mp4'],
  ['///', '(720p MP4).mp4'],
  ['x'.repeat(81), `${'x'.repeat(80)} (720p MP4).mp4`],
  ['🎬'.repeat(80), `${'🎬'.repeat(55)} (720p MP4).mp4`],
])('the title %j is saved as %j', (title, fileName) => {
  expect(createVideoName(title)).toBe(fileName);
});

test('a later copy has its number before the extension', () => {
  expect(createVideoName('Harbour', 2)).toBe('Harbour (720p MP4) (2).mp4');
});

test('any title gives one visible name of at most 235 bytes', () => {
  const titles = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(
      titles,
      fc.integer({ min: 1, max: 999 }),
      (title, copyNumber) => {
        const fileName = createVideoName(title, copyNumber);

        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(235);
        expect(fileName).not.toMatch(/^[.\s]|[/\\\p{Cc}\p{Cs}]/u);
      },
    ),
    { seed: 1 },
  );
});

test("a long name fits in 255 bytes with Android's pending prefix", () => {
  const pendingName = `.pending-1800000000-${createVideoName('日'.repeat(80), 2)}`;

  expect(Buffer.byteLength(pendingName)).toBeLessThanOrEqual(255);
});
