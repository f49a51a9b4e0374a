const { join } = require('node:path');

const standIns = {
  '\\./ExpoSQLite': 'sqliteBridge',
  'expo-file-system': 'fileSystem',
  'expo-secure-store': 'secureStore',
  'expo-notifications': 'notifications',
  'expo-crypto|expo-localization|expo-local-authentication|expo-screen-capture|expo-sharing|expo-document-picker|expo-quick-actions':
    'smallModules',
};

/** Import patterns, and the files that answer them. */
module.exports = Object.fromEntries(
  Object.entries(standIns).map(([names, file]) => [`^(${names})$`, join(__dirname, `${file}.js`)]),
);
