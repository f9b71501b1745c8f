import { createWebAdapters } from './adapters';
import { mountApp } from './mountApp';

mountApp(createWebAdapters());
