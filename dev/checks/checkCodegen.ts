import path from 'node:path';
import { codegenConfig } from '../../package.json';
import {
  listFiles,
  PATCHED_PACKAGE_DIRECTORY,
  readText,
  resolvePath,
  runProgram,
  type CheckResult,
  type Platform,
} from './project';

/** How one platform's generated specs are compared with their implementations. */
interface SpecReader {
  generatedDirectory: string;
  generatedFilePattern: RegExp;
  sourceDirectories: string[];
  sourceFilePattern: RegExp;
  /** Matches the generated declaration of specName. */
  createSpecPattern(specName: string): RegExp;
  /** Matches a source file that implements specName. */
  createClassPattern(specName: string): RegExp;
  listDeclaredMethods(spec: string): string[];
  listImplementedMethods(source: string): string[];
}

const SPEC_NAMES = [
  ...listFiles(codegenConfig.jsSrcsDir, /^Native.*\.ts$/).map(
    specPath => `${path.basename(specPath, '.ts')}Spec`,
  ),
  'NativeReactNativeFsSpec',
];

/** Lists "name/parameterCount", since Java and Kotlin spell the types differently. */
function listJvmMethods(source: string, methodPattern: RegExp): string[] {
  return [...source.matchAll(methodPattern)].map(
    ([, name, parameters = '']) =>
      `${name}/${parameters.split(',').filter(parameter => parameter.trim()).length}`,
  );
}

/** Lists each selector with its types, without parameter names, qualifiers and spaces. */
function listObjcMethods(source: string): string[] {
  return [...source.matchAll(/^- ?\([^;{]+/gm)].map(([declaration]) =>
    declaration
      .replace(/\/\/.*/g, '')
      .replace(/(:\s*\([^)]*\))\s*\w+/g, '$1')
      .replace(/\b(__unused|nonnull|_Nullable)\b|\s/g, ''),
  );
}

const SPEC_READERS: Record<Platform, SpecReader> = {
  android: {
    generatedDirectory: 'android/app/build/generated/source/codegen/java',
    generatedFilePattern: /Spec\.java$/,
    sourceDirectories: ['android', `${PATCHED_PACKAGE_DIRECTORY}/android`],
    sourceFilePattern: /\.kt$/,
    createSpecPattern: specName =>
      new RegExp(`^public abstract class ${specName} .*?^}`, 'ms'),
    createClassPattern: specName => new RegExp(`:\\s+${specName}\\(`),
    listDeclaredMethods: spec =>
      listJvmMethods(spec, /abstract [^(;{]* (\w+)\(([^)]*)\)/g),
    listImplementedMethods: source =>
      listJvmMethods(source, /override fun (\w+)\(([^)]*)\)/g),
  },
  ios: {
    generatedDirectory: 'build/generated/ios',
    generatedFilePattern: /\.h$/,
    sourceDirectories: ['ios', `${PATCHED_PACKAGE_DIRECTORY}/ios`],
    sourceFilePattern: /\.mm$/,
    createSpecPattern: specName =>
      new RegExp(`^@protocol ${specName} .*?^@end`, 'ms'),
    createClassPattern: specName => new RegExp(`::${specName}JSI>`),
    listDeclaredMethods: spec =>
      listObjcMethods(spec).filter(
        method => !method.includes('ModuleConstants'),
      ),
    listImplementedMethods: listObjcMethods,
  },
};

function listMissingProviders(sources: string[]): string[] {
  return Object.values(codegenConfig.ios.modulesProvider)
    .filter(
      className =>
        !sources.some(source =>
          new RegExp(`^@implementation ${className}\\b`, 'm').test(source),
        ),
    )
    .map(className => `modulesProvider names the missing class ${className}.`);
}

/** Runs codegen. Each method of the app's specs and of the patched library needs an implementation. */
export async function checkCodegen(
  platform: Platform,
  outputDirectory: string,
): Promise<CheckResult> {
  const reader = SPEC_READERS[platform];
  await runProgram(process.execPath, [
    resolvePath(
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ),
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const generatedCode = listFiles(
    path.join(outputDirectory, reader.generatedDirectory),
    reader.generatedFilePattern,
  )
    .map(readText)
    .join('\n');
  const sources = reader.sourceDirectories
    .flatMap(directory => listFiles(directory, reader.sourceFilePattern))
    .map(readText);

  const problems = platform === 'ios' ? listMissingProviders(sources) : [];
  let methodCount = 0;
  for (const specName of SPEC_NAMES) {
    const [spec = ''] =
      reader.createSpecPattern(specName).exec(generatedCode) ?? [];
    const declaredMethods = reader.listDeclaredMethods(spec);
    const source = sources.find(candidate =>
      reader.createClassPattern(specName).test(candidate),
    );
    const implementedMethods = reader.listImplementedMethods(source ?? '');
    if (declaredMethods.length === 0) {
      problems.push(`Codegen generated no method for ${specName}.`);
    }
    problems.push(
      ...declaredMethods
        .filter(method => !implementedMethods.includes(method))
        .map(method => `${specName} has no implementation of ${method}.`),
    );
    methodCount += declaredMethods.length;
  }
  return {
    summary: `${methodCount} methods in ${SPEC_NAMES.length} specs`,
    problems,
  };
}
