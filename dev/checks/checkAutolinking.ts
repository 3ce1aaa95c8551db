import { readdirSync } from 'node:fs';
import { dependencies } from '../../package.json';
import {
  resolvePath,
  runReactNativeCli,
  type CheckResult,
  type Platform,
} from './project';

type PlatformConfigs = Partial<Record<Platform, object | null>>;

interface CliConfig {
  project: PlatformConfigs;
  dependencies: Record<string, { platforms: PlatformConfigs } | undefined>;
}

function hasPodspec(packageName: string): boolean {
  const fileNames = readdirSync(resolvePath('node_modules', packageName));
  return fileNames.some(fileName => fileName.endsWith('.podspec'));
}

function listUnlinkedPlatforms(
  name: string,
  configs?: PlatformConfigs,
): string[] {
  return (['android', 'ios'] as const)
    .filter(platform => !configs?.[platform])
    .map(platform => `${name} has no ${platform} configuration.`);
}

/** Both projects must be found, and each native dependency must link into both. */
export async function checkAutolinking(): Promise<CheckResult> {
  const config = JSON.parse(await runReactNativeCli(['config'])) as CliConfig;
  const libraryNames = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasPodspec(name),
  );
  return {
    summary: `${libraryNames.length} native libraries`,
    problems: [
      ...listUnlinkedPlatforms('The app', config.project),
      ...libraryNames.flatMap(name =>
        listUnlinkedPlatforms(name, config.dependencies[name]?.platforms),
      ),
    ],
  };
}
