import { SAMPLE_LINKS } from '../../../dev/samples/sampleLinks';
import { setUpCliFixture } from './cliFixture';

const cli = setUpCliFixture();

test('prints the clip of a link inside text, with a label on each option', async () => {
  const { url } = SAMPLE_LINKS.openGraphPage;

  expect(await cli.runCli(['lookup', `Watch this (${url}).`])).toMatchObject({
    exitCode: 0,
    output: {
      sourceUrl: url,
      title: 'Morning at the cove',
      options: [{ label: '720p MP4' }, { label: 'MP3' }, { label: 'M4A' }],
    },
  });
});

test('serves the sample hosts itself without SAMPLE_ORIGIN_URL', async () => {
  const result = await cli.runCli(['lookup', SAMPLE_LINKS.directMp3.url], {
    SAMPLE_ORIGIN_URL: '',
  });

  expect(result).toMatchObject({
    exitCode: 0,
    output: { title: 'Night sky talk' },
  });
  expect(cli.server.requests).toEqual([]);
});
