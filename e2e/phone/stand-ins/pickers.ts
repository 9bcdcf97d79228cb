import { cacheFile, readUri } from './file-system';
import { isIos, perTest, standIn, systemPermission } from './native';

/** What the user picks next. With nothing there, they cancel. */
export const pickers = perTest(() => ({
  cameraPermission: systemPermission(),
  /** Each is `{ name, content, type? }`. */
  files: [],
  /** Each is `{ name, width, height, sizeBytes }`. */
  images: [],
}));

const SIGNATURES = {
  jpeg: [0xff, 0xd8, 0xff, 0xe0],
  png: [0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10],
};

/** No pixels: a file with its format's signature, and its size as text. */
function imageFile({ name, width, height, sizeBytes }) {
  const content = Buffer.alloc(sizeBytes);
  content.set(name.endsWith('.png') ? SIGNATURES.png : SIGNATURES.jpeg);
  content.write(`${width}x${height};`, 16);
  return cacheFile(name, content);
}

async function pickImages() {
  const assets = pickers.images.splice(0).map((image) => ({
    uri: imageFile(image),
    type: 'image',
    mimeType: image.name.endsWith('.png') ? 'image/png' : 'image/jpeg',
    fileName: image.name,
    // Android does not always know the size.
    width: isIos ? image.width : 0,
    height: isIos ? image.height : 0,
  }));
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

standIn('ExponentImagePicker', {
  launchImageLibraryAsync: pickImages,
  async launchCameraAsync() {
    if (!pickers.cameraPermission.isGranted) throw new Error('Missing camera permission');
    return pickImages();
  },
  getCameraPermissionsAsync: async () => pickers.cameraPermission.response(),
  async requestCameraPermissionsAsync() {
    pickers.cameraPermission.ask();
    return pickers.cameraPermission.response();
  },
  getPendingResultAsync: async () => null,
});

function sizeOf(uri) {
  const found = /^(\d+)x(\d+);/.exec(readUri(uri).toString('latin1', 16, 40));
  if (!found) throw new Error('Could not load the image');
  return { width: Number(found[1]), height: Number(found[2]) };
}

const rendered = ({ width, height }) => ({
  width,
  height,
  release() {},
  saveAsync: async ({ format = 'jpeg' } = {}) => ({
    uri: imageFile({
      name: `saved.${format}`,
      width,
      height,
      sizeBytes: 64 + Math.ceil((width * height) / 16),
    }),
    width,
    height,
  }),
});

standIn('ExpoImageManipulator', {
  manipulate(source) {
    let wanted = {};
    return {
      resize(size) {
        wanted = size;
        return this;
      },
      release() {},
      async renderAsync() {
        const { width, height } = typeof source === 'string' ? sizeOf(source) : source;
        const scale = wanted.width ? wanted.width / width : (wanted.height ?? height) / height;
        return rendered({ width: Math.round(width * scale), height: Math.round(height * scale) });
      },
    };
  },
});

const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };

jest.doMock('@react-native-documents/picker', () => ({
  errorCodes,
  types: { allFiles: '*/*', zip: 'application/zip', json: 'application/json' },
  isErrorWithCode: (error) => error instanceof Error && 'code' in error,
  async pick() {
    if (pickers.files.length === 0) {
      throw Object.assign(new Error('user canceled'), { code: errorCodes.OPERATION_CANCELED });
    }
    return pickers.files.splice(0).map(({ name, content, type = null }) => ({
      uri: cacheFile(name, content),
      name,
      type,
      // Android's providers need not tell the size.
      size: isIos ? content.length : null,
    }));
  },
  keepLocalCopy: async ({ files }) =>
    files.map(({ uri, fileName }) => ({
      status: 'success',
      sourceUri: uri,
      localUri: cacheFile(fileName, readUri(uri)),
    })),
}));
