export interface LicenceEntry {
  name: string;
  licence: string;
  text: string;
}

interface LgplLibrary {
  name: string;
  copyright: string;
  lgplVersion: '2.0' | '3.0';
  sourceUrl: string;
}

const FFMPEG_KIT_URL = 'https://github.com/maitrungduc1410/ffmpeg-kit';

/** Gradle and CocoaPods add these libraries, so no npm package carries their notices. */
const LGPL_LIBRARIES: LgplLibrary[] = [
  {
    name: 'FFmpeg',
    copyright: 'Copyright (c) the FFmpeg developers.',
    lgplVersion: '3.0',
    sourceUrl: 'https://ffmpeg.org/download.html',
  },
  {
    name: 'FFmpegKit',
    copyright: 'Copyright (c) Taner Sener and contributors.',
    lgplVersion: '3.0',
    sourceUrl: FFMPEG_KIT_URL,
  },
  {
    name: 'LAME',
    copyright: 'Copyright (c) the LAME project.',
    lgplVersion: '2.0',
    sourceUrl: 'https://lame.sourceforge.io',
  },
];

function createLgplEntry(library: LgplLibrary): LicenceEntry {
  const { name, copyright, lgplVersion, sourceUrl } = library;
  return {
    name,
    licence: `LGPL-${lgplVersion}-or-later`,
    text: [
      copyright,
      `Amberclip uses ${name} as a shared library, which you may replace with your own build. It is free software under the GNU Lesser General Public License, version ${lgplVersion} or later, and comes without any warranty.`,
      `Licence: https://www.gnu.org/licenses/lgpl-${lgplVersion}.html`,
      `Source code: ${sourceUrl}`,
      `Build scripts, with the exact versions and the source of the other audio libraries in this build: ${FFMPEG_KIT_URL}`,
    ].join('\n\n'),
  };
}

export const NATIVE_LICENCES = LGPL_LIBRARIES.map(createLgplEntry);
