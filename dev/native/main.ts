import '../../app/native/polyfills';
import { registerApp } from '../../app/native/registerApp';
import { createDevAdapters } from './createDevAdapters';

/** The iOS simulator shares the computer's loopback. Android reaches it through `adb reverse tcp:3000 tcp:3000`. */
const DEV_SERVER_URL = 'http://127.0.0.1:3000';

registerApp(createDevAdapters(DEV_SERVER_URL));
