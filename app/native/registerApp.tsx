import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import { App } from '../src/App';
import type { DeviceAdapters } from '../src/ports/DeviceAdapters';

export function registerApp(adapters: DeviceAdapters): void {
  function RootComponent() {
    return <App adapters={adapters} />;
  }
  AppRegistry.registerComponent(name, () => RootComponent);
}
