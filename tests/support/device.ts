// Stand-ins for the phone's printer, share sheet, photo library and files. Import it before the app.
import { beforeEach, jest } from '@jest/globals';

const mockDevice = { files: new Map(), printed: [], shared: [], printFails: false, photosAllowed: true };

export const device = mockDevice;

/** One blue pixel. */
export const LOGO = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mOwqtj6HwAE9QJnSkX3xAAAAABJRU5ErkJggg==';
const mockLogo = LOGO;

beforeEach(
  () =>
    void Object.assign(mockDevice, {
      files: new Map(),
      printed: [],
      shared: [],
      printFails: false,
      photosAllowed: true,
    }),
);

jest.mock('expo-file-system', () => {
  class Directory {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').at(-1);
    }
    create() {}
  }
  class File extends Directory {
    write(content) {
      mockDevice.files.set(this.uri, content);
    }
    async base64() {
      if (!mockDevice.files.has(this.uri)) throw new Error('No such file');
      return mockDevice.files.get(this.uri);
    }
    async move(target) {
      target.write(mockDevice.files.get(this.uri));
      this.delete();
    }
    delete() {
      mockDevice.files.delete(this.uri);
    }
  }
  return { File, Directory, Paths: { cache: 'file:///cache', document: 'file:///documents' } };
});

jest.mock('expo-print', () => ({
  printToFileAsync: async (options) => {
    if (mockDevice.printFails) throw new Error('The printer failed');
    mockDevice.printed.push(options);
    mockDevice.files.set('file:///cache/Print/random.pdf', '%PDF');
    return { uri: 'file:///cache/Print/random.pdf' };
  },
}));

jest.mock('expo-sharing', () => ({
  shareAsync: async (uri, { mimeType }) =>
    void mockDevice.shared.push({ uri, mimeType, content: mockDevice.files.get(uri) }),
}));

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: async () => ({ granted: mockDevice.photosAllowed }),
  launchImageLibraryAsync: async () => ({ canceled: false, assets: [{ uri: 'file:///photos/logo.heic' }] }),
}));

jest.mock('expo-image-manipulator', () => {
  const image = { width: 3000, height: 1000, release() {}, saveAsync: async () => ({ base64: mockLogo }) };
  const context = { renderAsync: async () => image, resize: () => context, release() {} };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { PNG: 'png' } };
});
