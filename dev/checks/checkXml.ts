import { XMLValidator } from 'fast-xml-parser';
import { listFiles, readText, type CheckResult } from './project';

const XML_FILE_PATTERN =
  /\.(xml|plist|entitlements|xcprivacy|storyboard|xcscheme)$/;

export function checkXml(): CheckResult {
  const filePaths = ['android', 'ios'].flatMap(directory =>
    listFiles(directory, XML_FILE_PATTERN),
  );
  const problems = filePaths.flatMap(filePath => {
    const result = XMLValidator.validate(readText(filePath));
    return result === true
      ? []
      : [`${filePath}:${result.err.line}: ${result.err.msg}`];
  });
  return { summary: `${filePaths.length} files`, problems };
}
