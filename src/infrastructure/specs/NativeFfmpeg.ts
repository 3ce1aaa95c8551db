import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type CommandResult = {
  exitCode: number;
  output: string;
};

export type CommandProgress = {
  commandId: string;
  outputTimeMs: number;
};

export interface Spec extends TurboModule {
  /** Resolves for every exit code, also after cancelCommand, with the end of the log. */
  executeCommand(
    commandId: string,
    commandArguments: string[],
  ): Promise<CommandResult>;
  /** Runs ffprobe and resolves with its complete output. */
  probeFile(commandArguments: string[]): Promise<CommandResult>;
  cancelCommand(commandId: string): void;
  readonly onProgress: CodegenTypes.EventEmitter<CommandProgress>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AmberclipFfmpeg');
