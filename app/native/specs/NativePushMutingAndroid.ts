import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  setMuted(isMuted: boolean): Promise<void>;
}

/** Implemented by `PushMutingModule.kt`. Null on iOS. */
export default TurboModuleRegistry.get<Spec>('PushMutingAndroid');
