/** Runs the app's services under the Node stand-ins and prints one JSON value. */
import { AppError } from '../../src/domain/errors';
import { CliError, describeFailure } from './failures';
import { parseCommand } from './parseCommand';
import { runCommand, type CommandResult } from './runCommand';

async function getCommandResult(): Promise<CommandResult> {
  const controller = new AbortController();
  process.once('SIGINT', () => controller.abort());
  process.once('SIGTERM', () => controller.abort());
  try {
    return await runCommand(
      parseCommand(process.argv.slice(2)),
      controller.signal,
    );
  } catch (error) {
    if (!(error instanceof CliError)) {
      console.error(error instanceof AppError ? error.message : error);
    }
    return { exitCode: 1, output: describeFailure(error) };
  }
}

getCommandResult().then(({ exitCode, output }) => {
  // A pending flag request or its timeout would otherwise keep the process alive.
  process.stdout.write(`${JSON.stringify(output, null, 2)}\n`, () =>
    process.exit(exitCode),
  );
});
