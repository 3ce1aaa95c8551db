import { existsSync } from 'node:fs';
import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import { version } from '../../package.json';
import { listFiles, readText, resolvePath, type CheckResult } from './project';

const XCODE_PROJECT_DIRECTORY = 'ios/Amberclip.xcodeproj';
const IDENTIFIER_PATTERN = /\b[0-9A-F]{24}\b/g;
const CLASS_NAME_PATTERN = /(?<=\$\(PRODUCT_MODULE_NAME\)\.)\w+/g;
const PATH_SETTING_NAMES = [
  'INFOPLIST_FILE',
  'CODE_SIGN_ENTITLEMENTS',
  'SWIFT_OBJC_BRIDGING_HEADER',
];

interface XcodeObject {
  isa: string;
  path?: string;
  sourceTree?: string;
  mainGroup?: string;
  children?: string[];
  buildPhases?: string[];
  files?: string[];
  fileRef?: string;
  buildSettings?: Record<string, string | undefined>;
}

interface XcodeProject {
  rootObject: string;
  objects: Record<string, XcodeObject | undefined>;
}

function listIdentifierProblems({ objects }: XcodeProject): string[] {
  const referringText = listFiles(
    XCODE_PROJECT_DIRECTORY,
    /\.(pbxproj|xcscheme)$/,
  )
    .map(readText)
    .join('\n');
  const identifiers = new Set(referringText.match(IDENTIFIER_PATTERN));
  return [
    ...[...identifiers]
      .filter(id => !objects[id])
      .map(id => `Identifier ${id} has no object.`),
    ...Object.keys(objects)
      .filter(id => !identifiers.has(id))
      .map(id => `Identifier ${id} is not 24 hexadecimal digits.`),
  ];
}

/** Returns the paths of the references to source files, which excludes products, SDK files and pods. */
function collectFilePaths({
  objects,
  rootObject,
}: XcodeProject): Map<string, string> {
  const pathsById = new Map<string, string>();

  function visitObject(id: string, parentPath: string): void {
    const object = objects[id];
    if (object?.sourceTree !== '<group>' || object.path === 'Pods') {
      return;
    }
    const objectPath = path.join(parentPath, object.path ?? '');
    object.children?.forEach(childId => visitObject(childId, objectPath));
    if (object.isa === 'PBXFileReference') {
      pathsById.set(id, objectPath);
    }
  }

  visitObject(objects[rootObject]?.mainGroup ?? '', 'ios');
  return pathsById;
}

/** Lists the file reference ids in the phases of type phaseIsa, over all targets. */
function listMemberIds({ objects }: XcodeProject, phaseIsa: string): string[] {
  return Object.values(objects)
    .flatMap(target => target?.buildPhases ?? [])
    .map(phaseId => objects[phaseId])
    .flatMap(phase => (phase?.isa === phaseIsa ? (phase.files ?? []) : []))
    .flatMap(buildFileId => objects[buildFileId]?.fileRef ?? []);
}

/** Lists the fonts that UIAppFonts names. Each must be a resource of the app. */
function listFontNames(): string[] {
  return readText('ios/Amberclip/Info.plist').match(/[\w-]+\.ttf/g) ?? [];
}

function listMembershipProblems(
  project: XcodeProject,
  pathsById: Map<string, string>,
): string[] {
  const [sourcePaths = [], resourcePaths = []] = [
    'PBXSourcesBuildPhase',
    'PBXResourcesBuildPhase',
  ].map(phaseIsa =>
    listMemberIds(project, phaseIsa).flatMap(id => pathsById.get(id) ?? []),
  );
  const resourceNames = resourcePaths.map(filePath => path.basename(filePath));
  return [
    ...listFiles('ios', /\.(m|mm|swift)$/).filter(
      filePath => !sourcePaths.includes(filePath),
    ),
    ...listFiles('ios', /\.(storyboard|xcprivacy)$/).filter(
      filePath => !resourcePaths.includes(filePath),
    ),
    ...listFontNames().filter(fontName => !resourceNames.includes(fontName)),
  ].map(filePath => `${filePath} is in no target.`);
}

/** The system creates these classes by name at launch, so the compiler does not check them. */
function listMissingClasses(): string[] {
  return listFiles('ios', /^Info\.plist$/).flatMap(plistPath => {
    const source = listFiles(path.dirname(plistPath), /\.swift$/)
      .map(readText)
      .join('\n');
    const classNames = readText(plistPath).match(CLASS_NAME_PATTERN) ?? [];
    return classNames
      .filter(className => !source.includes(`class ${className}:`))
      .map(className => `${plistPath} names the missing class ${className}.`);
  });
}

function listSettingValues({ objects }: XcodeProject, name: string): string[] {
  return Object.values(objects).flatMap(
    object => object?.buildSettings?.[name] ?? [],
  );
}

export function checkXcodeProject(): CheckResult {
  const project = parse(
    readText(`${XCODE_PROJECT_DIRECTORY}/project.pbxproj`),
  ) as XcodeProject;
  const pathsById = collectFilePaths(project);
  const settingPaths = PATH_SETTING_NAMES.flatMap(name =>
    listSettingValues(project, name),
  ).map(value => path.join('ios', value));
  return {
    summary: `${Object.keys(project.objects).length} objects, ${pathsById.size} files`,
    problems: [
      ...listIdentifierProblems(project),
      ...listMembershipProblems(project, pathsById),
      ...listMissingClasses(),
      ...[...new Set([...pathsById.values(), ...settingPaths])]
        .filter(filePath => !existsSync(resolvePath(filePath)))
        .map(filePath => `${filePath} is referenced, but does not exist.`),
      ...listSettingValues(project, 'MARKETING_VERSION')
        .filter(value => value !== version)
        .map(
          value =>
            `MARKETING_VERSION ${value} is not package.json's ${version}.`,
        ),
    ],
  };
}
