import { createFakePhone, IS_IOS } from './fakes/fakePhone';

let disk;
let fileSystem;
let directory;

beforeEach(async () => {
  const phone = createFakePhone();
  disk = phone.disk;
  fileSystem = phone.launchProcess().fileSystem;
  directory = `${fileSystem.rootDirectory}/jobs/1`;
  await fileSystem.createDirectory(directory);
});

test('keeps its files in private storage that is not purged', () => {
  expect(fileSystem.rootDirectory).toBe(
    IS_IOS
      ? '/container/Library/Application Support/amberclip'
      : '/data/files/amberclip',
  );
});

test('reads back UTF-8 text', async () => {
  await fileSystem.writeFile(`${directory}/a.txt`, 'Čaj 🎬', 'utf8');

  expect(await fileSystem.readTextFile(`${directory}/a.txt`)).toBe('Čaj 🎬');
});

test('lists a moved file with its decoded length', async () => {
  await fileSystem.writeFile(`${directory}/a`, '/wCA', 'base64');

  await fileSystem.moveFile(`${directory}/a`, `${directory}/b`);

  expect(await fileSystem.listDirectory(directory)).toEqual([
    { name: 'b', byteLength: 3 },
  ]);
});

test('distinguishes an empty file from a missing one', async () => {
  await fileSystem.writeFile(`${directory}/empty`, '', 'utf8');

  expect(await fileSystem.getFileSize(`${directory}/empty`)).toBe(0);
  expect(await fileSystem.getFileSize(`${directory}/missing`)).toBeNull();
});

test('lists no entries for a missing directory', async () => {
  expect(await fileSystem.listDirectory(`${directory}/missing`)).toEqual([]);
});

test('removes a tree, and resolves when it is already missing', async () => {
  await fileSystem.writeFile(`${directory}/a`, 'a', 'utf8');

  await fileSystem.removePath(directory);
  await fileSystem.removePath(directory);

  expect(disk.files.size).toBe(0);
});

test('joins files in the given order', async () => {
  const [first, second, joined] = ['b', 'a', 'c'].map(
    name => `${directory}/${name}`,
  );
  await fileSystem.writeFile(first, 'one ', 'utf8');
  await fileSystem.writeFile(second, 'two', 'utf8');

  await fileSystem.joinFiles([first, second], joined);

  expect(await fileSystem.readTextFile(joined)).toBe('one two');
});

test('rejects a write to a full disk with not_enough_storage', async () => {
  disk.freeBytes = 0;

  await expect(
    fileSystem.writeFile(`${directory}/a`, 'a', 'utf8'),
  ).rejects.toMatchObject({ errorCode: 'not_enough_storage' });
});

test('rejects a join that exceeds the free space with not_enough_storage', async () => {
  disk.files.set(`${directory}/a`, Buffer.alloc(20_000_001));
  disk.freeBytes = 20_000_000;

  await expect(
    fileSystem.joinFiles([`${directory}/a`], `${directory}/b`),
  ).rejects.toMatchObject({ errorCode: 'not_enough_storage' });
});

test('does not report another write failure as a full disk', async () => {
  await expect(
    fileSystem.writeFile(`${directory}/missing/a`, 'a', 'utf8'),
  ).rejects.toMatchObject({ errorCode: 'unknown' });
});

test('escapes the path in a file URI', () => {
  expect(fileSystem.getFileUri('/Application Support/50% #1.jpg')).toBe(
    'file:///Application%20Support/50%25%20%231.jpg',
  );
});
