import { Language, Parser, type Node } from 'web-tree-sitter';
import {
  listFiles,
  PATCHED_PACKAGE_DIRECTORY,
  readText,
  resolvePath,
  type CheckResult,
} from './project';

/** The grammar has no C++ and expands no macros. getTurboModule: is the app's only C++. */
const NON_OBJC_PATTERN = /^- \(std::shared_ptr.*?^}|^NS_ASSUME_NONNULL_\w+/gms;

function findError(node: Node): Node {
  const child = node.children.find(candidate => candidate?.hasError);
  return child ? findError(child) : node;
}

async function listSyntaxErrors(
  grammarName: string,
  filePaths: string[],
  prepareSource: (source: string) => string,
): Promise<string[]> {
  const parser = new Parser();
  parser.setLanguage(
    await Language.load(
      resolvePath(
        `node_modules/tree-sitter-wasms/out/tree-sitter-${grammarName}.wasm`,
      ),
    ),
  );
  return filePaths.flatMap(filePath => {
    const { rootNode } = parser.parse(prepareSource(readText(filePath)))!;
    return rootNode.hasError
      ? [
          `${filePath}:${findError(rootNode).startPosition.row + 1}: syntax error`,
        ]
      : [];
  });
}

/** Parses the Swift and Objective-C sources. This finds no type errors. */
export async function checkSyntax(): Promise<CheckResult> {
  await Parser.init();
  const swiftPaths = listFiles('ios', /\.swift$/);
  const objcPaths = [
    ...listFiles('ios', /\.(h|m|mm)$/),
    ...listFiles(
      `${PATCHED_PACKAGE_DIRECTORY}/ios`,
      /^RNFSBackgroundSession\./,
    ),
  ];
  return {
    summary: `${swiftPaths.length} Swift and ${objcPaths.length} Objective-C files`,
    problems: [
      ...(await listSyntaxErrors('swift', swiftPaths, source => source)),
      // Keeping the line breaks keeps the reported line numbers.
      ...(await listSyntaxErrors('objc', objcPaths, source =>
        source.replace(NON_OBJC_PATTERN, match => match.replace(/./g, '')),
      )),
    ],
  };
}
