import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Removes and returns the pending shared texts, oldest first. Call it on each activation. */
  drainSharedTexts(): Promise<string[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AmberclipShareInbox');
