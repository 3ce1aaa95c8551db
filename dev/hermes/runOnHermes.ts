import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** hermes-engine-cli ships x86-64 programs only, which macOS translates on Arm. */
const HERMES_PROGRAMS: Record<string, string> = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'darwin-arm64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
};
const PLATFORM = `${process.platform}-${process.arch}`;

export function isHermesAvailable(): boolean {
  return PLATFORM in HERMES_PROGRAMS;
}

async function runProgram(program: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(program, args, {
    cwd: PROJECT_ROOT,
    env: { ...process.env, NODE_ENV: 'production' },
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}

function bundleWithMetro(
  entryPath: string,
  bundlePath: string,
): Promise<string> {
  return runProgram(process.execPath, [
    path.join(PROJECT_ROOT, 'node_modules/react-native/cli.js'),
    'bundle',
    ...['--platform', 'android', '--dev', 'false', '--minify', 'false'],
    // This VM predates the phone's, and needs classes and async functions transformed.
    ...['--unstable-transform-profile', 'default'],
    ...['--entry-file', entryPath, '--bundle-output', bundlePath],
  ]);
}

/**
 * Bundles entryPath with the app's Metro configuration, runs it on the Hermes VM and resolves with
 * what it logged. The entry must first import './phoneGlobals'. It has no file access, so
 * input reaches it as the global `hermesInput`.
 */
export async function runOnHermes(
  entryPath: string,
  input: unknown = null,
): Promise<string> {
  const hermesProgram = HERMES_PROGRAMS[PLATFORM];
  if (!hermesProgram) {
    throw new Error(`hermes-engine-cli has no program for ${PLATFORM}.`);
  }
  const directory = await mkdtemp(path.join(tmpdir(), 'amberclip-hermes-'));
  const bundlePath = path.join(directory, 'bundle.js');
  try {
    await bundleWithMetro(entryPath, bundlePath);
    const bundle = await readFile(bundlePath, 'utf8');
    const inputLiteral = JSON.stringify(JSON.stringify(input));
    await writeFile(
      bundlePath,
      `var hermesInput = JSON.parse(${inputLiteral});\n${bundle}`,
    );
    return await runProgram(
      path.join(PROJECT_ROOT, 'node_modules/hermes-engine-cli', hermesProgram),
      // -O compiles every function before the run, as a release build does.
      ['-O', '-w', '-Xmicrotask-queue', bundlePath],
    );
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
