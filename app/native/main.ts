import './polyfills';
import { createNativeAdapters } from './adapters';
import { registerApp } from './registerApp';

// Babel replaces the variable with its value at build time.
declare const process: { env: { TUITION_SERVER_HOST?: string } };

const serverHost = process.env.TUITION_SERVER_HOST;
if (!serverHost) throw new Error('TUITION_SERVER_HOST was unset when Metro started. See docs/phones.md.');

registerApp(createNativeAdapters(`https://${serverHost}`));
