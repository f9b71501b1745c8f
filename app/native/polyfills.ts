// i18next chooses plural forms with `Intl.PluralRules`.
import 'intl-pluralrules';
// nanoid needs `crypto.getRandomValues`.
import 'react-native-get-random-values';
// oRPC sets a URL's path and query, which React Native's own `URL` does not support.
import 'react-native-url-polyfill/auto';
// oRPC evaluates `body instanceof ReadableStream` for every request.
import 'web-streams-polyfill/polyfill';
