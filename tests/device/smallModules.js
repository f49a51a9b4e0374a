// The few calls that the app makes into each of the smaller native modules.
const { createHash, randomBytes } = require('node:crypto');
const fs = require('node:fs');
const { basename, join } = require('node:path');
const device = require('.');

const hide = (hidden) => async () => void (device.hiddenInSwitcher = hidden);

module.exports = {
  // expo-crypto
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  getRandomBytesAsync: async (count) => new Uint8Array(randomBytes(count)),
  digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),

  // expo-localization
  getLocales: () => [{ languageTag: 'en-US', regionCode: 'US', currencyCode: null }],
  getCalendars: () => [{ firstWeekday: 1 }],

  // expo-local-authentication
  hasHardwareAsync: async () => true,
  isEnrolledAsync: async () => device.face.enrolled,
  async authenticateAsync(options) {
    device.face.prompts.push(options);
    if (device.face.result instanceof Error) throw device.face.result;
    return device.face.result;
  },

  // expo-screen-capture
  preventScreenCaptureAsync: hide('android'),
  enableAppSwitcherProtectionAsync: hide('ios'),
  allowScreenCaptureAsync: hide(false),
  disableAppSwitcherProtectionAsync: hide(false),

  // expo-sharing, which resolves the same whether or not the user cancels
  async shareAsync(uri, options) {
    const path = uri.replace('file://', '');
    device.shared.push({ ...options, name: basename(path), bytes: new Uint8Array(fs.readFileSync(path)) });
  },

  // expo-document-picker, which leaves a copy in the cache
  async getDocumentAsync() {
    const picked = await device.picked;
    if (!picked) return { canceled: true, assets: null };
    const folder = join(device.folder, 'app/cache/DocumentPicker');
    fs.mkdirSync(folder, { recursive: true });
    fs.writeFileSync(join(folder, 'copy'), picked.bytes);
    return { canceled: false, assets: [{ name: picked.name, uri: `file://${folder}/copy` }] };
  },

  // expo-quick-actions
  setItems: async (items) => void (device.quickActions.items = items),
  addListener(listener) {
    device.quickActions.listeners.add(listener);
    return { remove: () => device.quickActions.listeners.delete(listener) };
  },
};
