import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import type { DeviceAdapters } from '../src/ports/DeviceAdapters';
import { BrowserFontScale } from './BrowserFontScale';
import { registerServiceWorker } from './registerServiceWorker';
import './base.css';

export function mountApp(adapters: DeviceAdapters): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('index.html has no element with id "root"');
  createRoot(container).render(
    <BrowserFontScale>
      <App adapters={adapters} />
    </BrowserFontScale>,
  );
  registerServiceWorker();
}
