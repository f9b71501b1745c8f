import { createLazyComponent, type LoadModule } from '../react/createLazyComponent';
import { Screen, Spinner } from '../ui';

export function LoadingScreen() {
  return (
    <Screen title="">
      <Spinner />
    </Screen>
  );
}

/** A screen or a tab whose code loads when it is first opened. */
export function createLazyScreen<Props extends object>(loadModule: LoadModule<Props>) {
  return createLazyComponent(loadModule, LoadingScreen);
}

/** A section of a screen whose code loads when it is first opened. */
export function createLazySection<Props extends object>(loadModule: LoadModule<Props>) {
  return createLazyComponent(loadModule, Spinner);
}
