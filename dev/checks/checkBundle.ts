import { statSync } from 'node:fs';
import path from 'node:path';
import { formatBytes } from '../../src/domain/format';
import {
  PROJECT_DIRECTORY,
  readText,
  resolvePath,
  runProgram,
  runReactNativeCli,
  type CheckResult,
  type Platform,
} from './project';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = resolvePath(
  'node_modules/hermes-compiler/hermesc',
  HERMESC_PATHS[process.platform] ?? 'linux64-bin/hermesc',
);

/** Builds the release bundle and its bytecode, which must contain nothing from dev/ or test/. */
export async function checkBundle(
  platform: Platform,
  outputDirectory: string,
): Promise<CheckResult> {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  // As in the native builds, Hermes optimizes the bundle in place of a minifier.
  await runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  await runProgram(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const { sources } = JSON.parse(readText(sourceMapPath)) as {
    sources: string[];
  };
  const modulePaths = sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source),
  );
  const problems = modulePaths
    .filter(modulePath => /^(dev|test)[/\\]/.test(modulePath))
    .map(modulePath => `The release bundle contains ${modulePath}.`);
  if (!modulePaths.includes('index.js')) {
    problems.push(
      'The source map does not list index.js, so its paths cannot be checked.',
    );
  }
  const bytecodeSize = formatBytes(statSync(bytecodePath).size);
  return {
    summary: `${sources.length} modules, ${bytecodeSize} of bytecode`,
    problems,
  };
}
