import { useEffect, useState, type ComponentType } from 'react';

export type LoadModule<Props> = () => Promise<{ default: ComponentType<Props> }>;

/**
 * Returns a component that shows `Fallback` until its module has loaded, and a function that loads it earlier.
 * Unlike `React.lazy` it does not suspend, because React keeps a Suspense fallback for at least 300 ms.
 */
export function createLazyComponent<Props extends object>(
  loadModule: LoadModule<Props>,
  Fallback: ComponentType,
) {
  let LoadedComponent: ComponentType<Props> | undefined;

  async function loadComponent(): Promise<ComponentType<Props>> {
    LoadedComponent ??= (await loadModule()).default;
    return LoadedComponent;
  }

  function LazyComponent(props: Props) {
    const [{ Component, error }, setState] = useState<{ Component?: ComponentType<Props>; error?: Error }>({
      Component: LoadedComponent,
    });
    useEffect(() => {
      if (Component) return;
      loadComponent().then(
        (loaded) => setState({ Component: loaded }),
        (loadError: Error) => setState({ error: loadError }),
      );
    }, [Component]);
    if (error) throw error;
    return Component ? <Component {...props} /> : <Fallback />;
  }

  return Object.assign(LazyComponent, { loadComponent });
}
