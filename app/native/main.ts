import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';
import { serverUrl } from '../app.json';
import { createNativeAdapters } from './adapters';
import { registerApp } from './registerApp';

registerApp(createNativeAdapters(serverUrl));
