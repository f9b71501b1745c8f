const { readFileSync } = require('node:fs');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { WebSocket } = require('ws');
const NodeXmlHttpRequest = require('xhr2');

/** What Node provides and the app cannot count on in Hermes, keyed by the object that holds it. */
const MISSING_BUILT_INS = {
  globalThis: [
    'BroadcastChannel',
    'CompressionStream',
    'crypto',
    'DecompressionStream',
    'FinalizationRegistry',
    'Iterator',
    'localStorage',
    'ReadableStream',
    'structuredClone',
    'TextDecoder',
    'TextDecoderStream',
    'TextEncoderStream',
    'TransformStream',
    'WebAssembly',
    'WritableStream',
  ],
  Array: ['fromAsync'],
  'Array.prototype': ['toSorted'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  'Set.prototype': ['difference', 'intersection', 'isSubsetOf', 'union'],
};
/** Node's versions of what React Native installs. `setUpRuntime.ts` installs React Native's. */
const REPLACED_GLOBALS = [
  'AbortController',
  'AbortSignal',
  'Blob',
  'fetch',
  'File',
  'FormData',
  'Headers',
  'Request',
  'Response',
  'URL',
  'URLSearchParams',
  'WebSocket',
];

/** Stands in for the phone's networking layer, and records each request in `requestLog`. */
function createXmlHttpRequestClass(requestLog) {
  return class XmlHttpRequest extends NodeXmlHttpRequest {
    open(method, url) {
      const request = { method, url, status: null };
      requestLog.push(request);
      this.addEventListener('loadend', () => (request.status = this.status));
      super.open(method, url);
    }

    send(body) {
      // `fetch` asks for a Blob, whose bytes React Native keeps in native code.
      this.responseType = 'text';
      super.send(body);
    }
  };
}

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  #timers = [];

  constructor(config, context) {
    super(config, context);
    for (const [ownerPath, names] of Object.entries(MISSING_BUILT_INS)) {
      const owner = ownerPath.split('.').reduce((parent, key) => parent[key], this.global);
      for (const name of names) delete owner[name];
    }
    for (const name of REPLACED_GLOBALS) delete this.global[name];
    Object.defineProperty(this.global, 'navigator', {
      value: { product: 'ReactNative' },
      configurable: true,
    });

    const requestLog = [];
    this.global.phoneEnvironment = {
      fixture: JSON.parse(readFileSync(process.env.NATIVE_FIXTURE_FILE, 'utf8')),
      requestLog,
      transports: { WebSocket, XMLHttpRequest: createXmlHttpRequestClass(requestLog) },
    };

    for (const name of ['setInterval', 'setTimeout']) {
      this.global[name] = (...parameters) => {
        this.#timers.push(globalThis[name](...parameters));
        return this.#timers.at(-1);
      };
    }
  }

  /** Cancels the timers that outlive the app, such as the query cache's expiry. */
  async teardown() {
    for (const timer of this.#timers) clearTimeout(timer);
    await super.teardown();
  }
};
