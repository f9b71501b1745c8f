import { createWebAdapters } from '../../app/web/adapters';
import { mountApp } from '../../app/web/mountApp';

mountApp(createWebAdapters());
