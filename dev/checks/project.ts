import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const PATCHED_PACKAGE_DIRECTORY =
  'node_modules/@dr.pogodin/react-native-fs';

const GENERATED_DIRECTORY_PATTERN = /^(Pods|build|xcuserdata|\..*)$/;

export type Platform = 'android' | 'ios';

export interface CheckResult {
  summary: string;
  /** Empty when the check passes. */
  problems: string[];
}

/** Relative paths in dev/checks are relative to PROJECT_DIRECTORY. */
export function resolvePath(...segments: string[]): string {
  return path.resolve(PROJECT_DIRECTORY, ...segments);
}

export function readText(filePath: string): string {
  return readFileSync(resolvePath(filePath), 'utf8');
}

/** Lists the files under directory whose names match namePattern, without build products. */
export function listFiles(directory: string, namePattern: RegExp): string[] {
  const entries = readdirSync(resolvePath(directory), { withFileTypes: true });
  return entries.flatMap(entry => {
    const entryPath = path.join(directory, entry.name);
    if (!entry.isDirectory()) {
      return namePattern.test(entry.name) ? [entryPath] : [];
    }
    return GENERATED_DIRECTORY_PATTERN.test(entry.name)
      ? []
      : listFiles(entryPath, namePattern);
  });
}

/** Resolves with the standard output. Rejects, with the standard error, for a non-zero exit. */
export async function runProgram(
  programPath: string,
  programArguments: string[],
): Promise<string> {
  const { stdout } = await promisify(execFile)(programPath, programArguments, {
    cwd: PROJECT_DIRECTORY,
    maxBuffer: Infinity,
  });
  return stdout;
}

export function runReactNativeCli(cliArguments: string[]): Promise<string> {
  const cliPath = resolvePath('node_modules/react-native/cli.js');
  return runProgram(process.execPath, [cliPath, ...cliArguments]);
}
