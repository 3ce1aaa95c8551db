import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAutolinking } from './checkAutolinking';
import { checkBundle } from './checkBundle';
import { checkCodegen } from './checkCodegen';
import { checkSyntax } from './checkSyntax';
import { checkXcodeProject } from './checkXcodeProject';
import { checkXml } from './checkXml';
import type { CheckResult } from './project';

type Check = (outputDirectory: string) => CheckResult | Promise<CheckResult>;

const CHECKS: Record<string, Check> = {
  'XML and property lists': checkXml,
  'Xcode project': checkXcodeProject,
  'iOS syntax': checkSyntax,
  Autolinking: checkAutolinking,
  'Android codegen': directory => checkCodegen('android', directory),
  'iOS codegen': directory => checkCodegen('ios', directory),
  'Android bundle': directory => checkBundle('android', directory),
  'iOS bundle': directory => checkBundle('ios', directory),
};

async function runCheck(check: Check): Promise<CheckResult> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'amberclip-check-'));
  try {
    return await check(outputDirectory);
  } catch (error) {
    return { summary: 'did not finish', problems: [String(error)] };
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

/** Runs every check of the phone builds that needs neither Xcode nor the Android SDK. */
async function runChecks(): Promise<void> {
  for (const [name, check] of Object.entries(CHECKS)) {
    const { summary, problems } = await runCheck(check);
    console.log(
      `${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}: ${summary}`,
    );
    problems.forEach(problem => console.log(`  ${problem}`));
    if (problems.length > 0) {
      process.exitCode = 1;
    }
  }
}

runChecks();
