import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Rejection codes are 'not_enough_storage' and 'join_failed'. */
  joinFiles(sourcePaths: string[], destinationPath: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AmberclipFileJoiner');
