import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Returns versionName on Android and CFBundleShortVersionString on iOS. */
  getAppVersion(): string;
  /** Holds a partial wake lock on Android and a UIApplication background task on iOS. Idempotent. */
  acquireExecutionLock(): void;
  releaseExecutionLock(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AmberclipProcess');
