import { SAMPLE_LINKS } from './sampleLinks';
import { SAMPLE_DURATION_SEC, type Scene } from './sampleMedia';

export const MEDIA_ORIGIN = 'https://media.example';

interface PageVideo {
  title: string;
  scene: Scene;
  mediaPath: string;
}

function createPage(title: string, headMarkup = ''): string {
  return `<!doctype html>
<html>
<head><meta charset="utf-8"><title>${title}</title>${headMarkup}</head>
<body><h1>${title}</h1></body>
</html>`;
}

function createOpenGraphPage({ title, scene, mediaPath }: PageVideo): string {
  return createPage(
    title,
    `<meta property="og:title" content="${title}">
<meta property="og:image" content="${MEDIA_ORIGIN}/${scene}.jpg">
<meta property="og:video" content="${MEDIA_ORIGIN}/${mediaPath}">`,
  );
}

function createJsonLdPage({ title, scene, mediaPath }: PageVideo): string {
  const videoObject = {
    '@context': 'https://schema.org',
    '@type': 'VideoObject',
    name: title,
    thumbnailUrl: `${MEDIA_ORIGIN}/${scene}.jpg`,
    contentUrl: `${MEDIA_ORIGIN}/${mediaPath}`,
    duration: `PT${SAMPLE_DURATION_SEC}S`,
  };
  return createPage(
    title,
    `<script type="application/ld+json">${JSON.stringify(videoObject)}</script>`,
  );
}

export const LOGIN_PAGE = createPage('Sign in to watch');

/** HTML by URL. */
export const SAMPLE_PAGES: Record<string, string> = {
  [SAMPLE_LINKS.hlsPage.url]: createJsonLdPage({
    title: 'Sunset over the ridge',
    scene: 'ridge',
    mediaPath: 'hls/ridge/all.m3u8',
  }),
  [SAMPLE_LINKS.hlsLanguages.url]: createJsonLdPage({
    title: 'Night sky talk',
    scene: 'night',
    mediaPath: 'hls/night/languages.m3u8',
  }),
  [SAMPLE_LINKS.jsonLdPage.url]: createJsonLdPage({
    title: 'Forest trail ride',
    scene: 'forest',
    mediaPath: 'forest.mp4',
  }),
  [SAMPLE_LINKS.openGraphPage.url]: createOpenGraphPage({
    title: 'Morning at the cove',
    scene: 'coast',
    mediaPath: 'coast.mp4',
  }),
  [SAMPLE_LINKS.silentClip.url]: createOpenGraphPage({
    title: 'Dunes time-lapse',
    scene: 'dunes',
    mediaPath: 'dunes-silent.mp4',
  }),
  [SAMPLE_LINKS.portraitClip.url]: createOpenGraphPage({
    title: 'Dunes at noon',
    scene: 'dunes',
    mediaPath: 'dunes-portrait.mp4',
  }),
  [SAMPLE_LINKS.longTitlePage.url]: createOpenGraphPage({
    title:
      'Forest trail ride: three days, two flat tyres and one very long climb through the northern ' +
      'valleys, with every hairpin, river crossing and coffee stop left in (part 1 of 12, uncut)',
    scene: 'forest',
    mediaPath: 'forest.mp4',
  }),
  [SAMPLE_LINKS.rightToLeftPage.url]: createOpenGraphPage({
    title: 'صباح هادئ على الخليج',
    scene: 'coast',
    mediaPath: 'coast.mp4',
  }),
  [SAMPLE_LINKS.noVideoPage.url]: createPage('About our films'),
};
