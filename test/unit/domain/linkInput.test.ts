import { parseLinkInput } from '../../../src/domain/linkInput';

function createLinkText(linkCount) {
  return Array.from(
    { length: linkCount },
    (_, index) => `https://v.example/${index}`,
  ).join('\r\n');
}

test('treats white space as empty', () => {
  expect(parseLinkInput(' \n')).toEqual({ type: 'empty' });
});

test('finds the link in a sentence', () => {
  expect(parseLinkInput('Watch https://v.example/a.mp4!')).toEqual({
    type: 'single',
    url: 'https://v.example/a.mp4',
  });
});

test('reports why a link is invalid', () => {
  expect(parseLinkInput('http://localhost/a.mp4')).toEqual({
    type: 'invalid',
    errorCode: 'private_host',
  });
});

test('accepts 50 links', () => {
  expect(parseLinkInput(createLinkText(50)).links).toHaveLength(50);
});

test('refuses 51 links', () => {
  expect(parseLinkInput(createLinkText(51))).toEqual({ type: 'tooMany' });
});
