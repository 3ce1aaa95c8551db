import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createByteCopyTranscoder } from '../../../dev/byteCopyTranscoder';
import {
  createDirectory,
  createHlsInput,
  createRequest,
  fileSystem,
  rootDirectory,
} from './mediaFixtures';

function writeFiles(contents) {
  const directory = createDirectory();
  return contents.map((content, index) => {
    const path = join(directory, String(index));
    writeFileSync(path, content);
    return path;
  });
}

test.each([`${rootDirectory}/../sibling`, `${rootDirectory}-sibling`])(
  'refuses a path outside rootDirectory (%#)',
  async path => {
    await expect(fileSystem.getFileSize(path)).rejects.toThrow(
      'outside rootDirectory',
    );
  },
);

test('overwrites the destination with files larger than the join buffer', async () => {
  const contents = [randomBytes(5_000_001), Buffer.alloc(0), randomBytes(7)];
  const [destinationPath] = writeFiles(['previous content']);

  await fileSystem.joinFiles(writeFiles(contents), destinationPath);

  expect(readFileSync(destinationPath).equals(Buffer.concat(contents))).toBe(
    true,
  );
});

test('does not move a file onto an existing one', async () => {
  const [sourcePath, destinationPath] = writeFiles(['source', 'destination']);

  await expect(
    fileSystem.moveFile(sourcePath, destinationPath),
  ).rejects.toThrow('already exists');
});

test('lists no entries for a missing directory', async () => {
  expect(
    await fileSystem.listDirectory(join(rootDirectory, 'missing')),
  ).toEqual([]);
});

test('the byte-copying Transcoder joins the init segment and the media segments', async () => {
  const [initPath, ...paths] = writeFiles(['init ', 'first ', 'second']);
  const segments = [...paths, null].map(path => ({ path, initPath }));
  const request = createRequest(createHlsInput({ segments }));

  await createByteCopyTranscoder(fileSystem).transcode(request);

  expect(readFileSync(request.outputPath, 'utf8')).toBe('init first second');
});
