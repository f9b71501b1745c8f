// Under jest, react-native-mmkv uses its own in-memory store and only imports this package.
export const NitroModules = {};
