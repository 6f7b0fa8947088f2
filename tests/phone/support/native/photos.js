jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  getPendingResultAsync: jest.fn(async () => null),
}));

// Here a picture is a file that holds its own size as JSON.
jest.mock('expo-image-manipulator', () => {
  const { File, Paths } = require('expo-file-system');
  let saved = 0;
  const imageOf = ({ width, height }) => ({
    width,
    height,
    release() {},
    async saveAsync() {
      const file = new File(Paths.cache, `manipulated-${saved++}.jpg`);
      file.write(JSON.stringify({ width, height }));
      return { uri: file.uri, width, height };
    },
  });
  const manipulate = (source) => ({
    resize: manipulate,
    release() {},
    renderAsync: async () => imageOf(typeof source === 'string' ? JSON.parse(await new File(source).text()) : source),
  });
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
});
