export interface SampleLink {
  label: string;
  url: string;
}

export const SAMPLE_LINKS = {
  hlsPage: {
    label: 'Page with qualities from 360p to 4K',
    url: 'https://films.example/watch/sunset-over-the-ridge',
  },
  directMp4: {
    label: 'MP4 file',
    url: 'https://films.example/files/Morning%20at%20the%20cove.mp4',
  },
  directWebm: {
    label: 'WebM file',
    url: 'https://films.example/files/Dunes%20time-lapse.webm',
  },
  directMp3: {
    label: 'MP3 file',
    url: 'https://talks.example/files/Night%20sky%20talk.mp3',
  },
  largeFile: {
    label: 'Large file (100 MB)',
    url: 'https://films.example/files/Forest%20trail%20ride.mp4',
  },
  hls: {
    label: 'HLS at 360p, 720p and 4K',
    url: 'https://stream.example/ridge/Sunset%20over%20the%20ridge.m3u8',
  },
  hlsSeparateAudio: {
    label: 'HLS with separate audio',
    url: 'https://stream.example/night/Night%20sky%20talk.m3u8',
  },
  hlsLanguages: {
    label: 'HLS with two audio languages',
    url: 'https://talks.example/watch/night-sky-talk',
  },
  openGraphPage: {
    label: 'Open Graph page',
    url: 'https://films.example/watch/morning-at-the-cove',
  },
  jsonLdPage: {
    label: 'JSON-LD page',
    url: 'https://films.example/watch/forest-trail-ride',
  },
  portraitClip: {
    label: 'Portrait clip',
    url: 'https://films.example/watch/dunes-portrait',
  },
  silentClip: {
    label: 'Silent clip',
    url: 'https://films.example/watch/dunes-time-lapse',
  },
  longTitlePage: {
    label: 'Very long title',
    url: 'https://films.example/watch/long-title',
  },
  rightToLeftPage: {
    label: 'Right-to-left title',
    url: 'https://films.example/watch/right-to-left',
  },
  unknownLength: {
    label: 'No Range and no length',
    url: 'https://basic.example/Morning%20at%20the%20cove.mp4',
  },
  encryptedHls: {
    label: 'Encrypted HLS',
    url: 'https://stream.example/encrypted/index.m3u8',
  },
  liveHls: {
    label: 'Live stream',
    url: 'https://stream.example/ridge/360/live.m3u8',
  },
  loginPage: {
    label: 'Login page',
    url: 'https://members.example/watch/private',
  },
  blockedHost: {
    label: 'Blocked site',
    url: 'https://blocked.example/clip.mp4',
  },
  noVideoPage: {
    label: 'Page with no video',
    url: 'https://films.example/about',
  },
  serverError: {
    label: 'Server error',
    url: 'https://broken.example/clip.mp4',
  },
} as const satisfies Record<string, SampleLink>;
