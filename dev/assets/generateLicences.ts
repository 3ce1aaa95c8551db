import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { loadConfig, runBuild } from 'metro';
import { dependencies } from '../../package.json';
import { NATIVE_LICENCES, type LicenceEntry } from './nativeLicences';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/assets/licences.json');
const PACKAGE_DIRECTORY_PATTERN = /^.*\/node_modules\/(@[^/]+\/)?[^/]+/;
const LICENCE_FILE_PATTERN = /^licen[cs]e([-.].+)?$/i;

/** Only the font files of these packages ship, and they have a licence of their own. */
const FONT_NAMES: Record<string, string | undefined> = {
  '@expo-google-fonts/inter': 'Inter',
  '@expo-google-fonts/manrope': 'Manrope',
};

function getPackageDirectory(packageName: string): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules', packageName);
}

/** Returns the directories of the packages in the release bundle, transitive ones included. */
async function listBundledPackages(platform: string): Promise<string[]> {
  const { map } = await runBuild(await loadConfig({ cwd: PROJECT_DIRECTORY }), {
    entry: 'index.js',
    platform,
    dev: false,
    minify: false,
    sourceMap: true,
  });
  const modulePaths: string[] = JSON.parse(map).sources;
  return modulePaths.flatMap(
    modulePath => PACKAGE_DIRECTORY_PATTERN.exec(modulePath)?.[0] ?? [],
  );
}

/** Joins hard-wrapped lines and removes rules and boxes, so that text reflows on a phone. */
function readLicenceText(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .replace(/^\s*[-=*]{5,}\s*$/gm, '')
    .replace(/^\*(.*)\*$/gm, '$1')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(paragraph => paragraph !== '')
    .join('\n\n');
}

function createPackageEntry(directory: string): LicenceEntry {
  const { name, license } = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const fontName = FONT_NAMES[name];
  if (fontName) {
    const text = readLicenceText(path.join(directory, 'LICENSE_FONT'));
    return { name: fontName, licence: 'OFL-1.1', text };
  }
  const paragraphs = readdirSync(directory)
    .filter(fileName => LICENCE_FILE_PATTERN.test(fileName))
    .map(fileName => readLicenceText(path.join(directory, fileName)));
  const sourceNotice = `Source code: https://www.npmjs.com/package/${name}`;
  return {
    name,
    licence: license,
    text: [...paragraphs, sourceNotice].join('\n\n'),
  };
}

async function generateLicences(): Promise<void> {
  const packageDirectories = new Set([
    ...Object.keys(dependencies).map(getPackageDirectory),
    ...(await listBundledPackages('android')),
    ...(await listBundledPackages('ios')),
  ]);
  const packageEntries = [...packageDirectories].map(createPackageEntry);
  // A package that is installed in two versions is listed once.
  const entriesByName = new Map(
    packageEntries.map(entry => [entry.name, entry]),
  );
  const entries = [
    ...NATIVE_LICENCES,
    ...[...entriesByName.values()].sort((first, second) =>
      first.name.localeCompare(second.name, 'en'),
    ),
  ];
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(entries, null, 2)}\n`);
  console.log(`Wrote ${entries.length} licences to ${OUTPUT_PATH}`);
}

generateLicences();
