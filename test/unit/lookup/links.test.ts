import fc from 'fast-check';
import { extractLinks, validateLink } from '../../../src/domain/links';
import { PRIVATE_HOSTS } from './privateHosts';

describe('validateLink', () => {
  test.each([
    ['  https://v.example/a.mp4\n', 'https://v.example/a.mp4'],
    ['HTTPS://V.Example:443/A.mp4', 'https://v.example/A.mp4'],
    ['https://v.example/my clip.mp4', 'https://v.example/my%20clip.mp4'],
    ['https://bücher.example', 'https://xn--bcher-kva.example/'],
    ['https://user:secret@v.example/a#t=5', 'https://v.example/a'],
  ])('normalizes %j', (text, url) => {
    expect(validateLink(text)).toMatchObject({ isValid: true, url });
  });

  test.each([
    '',
    'ftp://x',
    'v.example/a.mp4',
    'https://',
    'https:v.example',
    'https:///a.mp4',
    'https://v example/',
    'https://v.example:99999/',
    'file:///a.mp4',
  ])('refuses %j as invalid', text => {
    expect(validateLink(text).errorCode).toBe('invalid_link');
  });

  test('accepts 2,048 characters and refuses 2,049', () => {
    const link = 'https://v.example/'.padEnd(2048, 'a');

    expect(validateLink(link).isValid).toBe(true);
    expect(validateLink(`${link}a`).errorCode).toBe('link_too_long');
  });

  test.each(PRIVATE_HOSTS)('refuses the private host %s', host => {
    expect(validateLink(`http://${host}/a`).errorCode).toBe('private_host');
  });

  test.each([
    '172.32.0.1',
    '100.128.0.1',
    '[2001:db8::1]',
    'localhost.example',
    '10.0.0.1.example',
    'notlocal',
  ])('accepts the public host %s', host => {
    expect(validateLink(`http://${host}/a`).host).toBe(host);
  });

  test('gives an error code or a link that validates to itself, for any text', () => {
    const texts = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: 'binary' }).map(text => `http://${text}`),
      fc.string().map(text => `https://v.example/${text}`),
      fc.webUrl({ withQueryParameters: true, withFragments: true }),
      fc.ipV4Extended().map(host => `http://${host}`),
      fc.ipV6().map(host => `http://[${host}]`),
    );
    const property = fc.property(texts, text => {
      const result = validateLink(text);

      expect(result.isValid ? validateLink(result.url) : result).toEqual(
        result.isValid
          ? result
          : { isValid: false, errorCode: expect.any(String) },
      );
    });

    fc.assert(property, { seed: 1, numRuns: 2000 });
  });

  test('refuses every address of 10.0.0.0/8 as a decimal, hexadecimal or octal number', () => {
    const addresses = fc.integer({ min: 0x0a000000, max: 0x0affffff });
    const radixes = fc.constantFrom(['', 10], ['0x', 16], ['0', 8]);
    const property = fc.property(
      addresses,
      radixes,
      (address, [prefix, radix]) => {
        const link = `http://${prefix}${address.toString(radix)}/`;

        expect(validateLink(link).errorCode).toBe('private_host');
      },
    );

    fc.assert(property, { seed: 1 });
  });
});

describe('extractLinks', () => {
  test.each([
    ['(see https://v.example/a.mp4).', 'https://v.example/a.mp4'],
    ['【新】Part.One https://v.example/id_', 'https://v.example/id_'],
    ['Look: HTTPS://v.example/a?b=-=!', 'HTTPS://v.example/a?b=-='],
    ['https://v.example/Film_(1999), ok', 'https://v.example/Film_(1999)'],
    ['<https://v.example/a>', 'https://v.example/a'],
    ['“https://v.example/a”', 'https://v.example/a'],
    ['看https://v.example/a，好', 'https://v.example/a'],
    ['[https://v.example/a](https://v.example/a)', 'https://v.example/a'],
  ])('finds the link in %s', (text, link) => {
    expect(extractLinks(text)).toEqual([link]);
  });

  test('keeps the order and drops repeats', () => {
    expect(
      extractLinks('https://b.example\r\nhttp://a.example, https://b.example'),
    ).toEqual(['https://b.example', 'http://a.example']);
  });

  test('finds nothing in text without a link', () => {
    expect(extractLinks('Links start with https://.')).toEqual([]);
  });
});

test.each([
  ['https://v.example/My Trip 2.mp4', 'https://v.example/My%20Trip%202.mp4'],
  ['https://v.example/a b/c.m3u8?t=1', 'https://v.example/a%20b/c.m3u8?t=1'],
  ['https://v.example/a.mp4 or b.mp4', 'https://v.example/a.mp4'],
  ['https://v.example/watch look at this', 'https://v.example/watch'],
])('the text %s, which has spaces, holds the link %s', (text, link) => {
  expect(extractLinks(text)).toEqual([link]);
});
