import { ImageManipulator } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import { LIMITS } from '../../src/constants/records.js';
import { createPhotoPicker } from '../../src/services/photos.js';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const write = jest.fn(async () => {});
const picker = createPhotoPicker({ write });
const keptSize = () => write.mock.lastCall[1].trim();

/** A picker's result. Its "JPEG" is its size in words, padded to `weight` characters a pixel. */
function photo({ width, height, weight = 0.1, reported = { width, height } }) {
  ImageManipulator.manipulate.mockImplementation(() => {
    let scale = 1;
    return {
      resize: (to) => (scale = to.width ? to.width / width : to.height / height),
      release() {},
      async renderAsync() {
        const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
        const base64 = `${size.width}x${size.height}`.padEnd(size.width * size.height * weight);
        return { ...size, release() {}, saveAsync: async (options) => (options.base64 ? { base64 } : {}) };
      },
    };
  });
  return { canceled: false, assets: [{ uri: 'file:///cache/picked.heic', ...reported }] };
}

test.each([
  ['a wide photo is shrunk by its width', { width: 4000, height: 3000 }, '1600x1200'],
  ['a tall photo is shrunk by its height', { width: 3000, height: 4000 }, '1200x1600'],
  ['a small photo is not enlarged', { width: 640, height: 480 }, '640x480'],
  [
    'a detailed photo is shrunk until it fits a document',
    { width: 4000, height: 3000, weight: 1 },
    '800x600',
  ],
  [
    'a photo of unknown size is still shrunk',
    { width: 4000, height: 3000, reported: { width: 0, height: 0 } },
    '1200x900',
  ],
])('%s', async (_, picked, size) => {
  Picker.launchImageLibraryAsync.mockResolvedValue(photo(picked));
  const id = await picker.library();
  expect(Picker.launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: ['images'] });
  expect(write.mock.lastCall[0]).toBe(id);
  expect(write.mock.lastCall[1].length).toBeLessThanOrEqual(LIMITS.photoData);
  expect(keptSize()).toBe(size);
});

test('closing the picker keeps nothing', async () => {
  Picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await picker.library()).toBeNull();
  expect(write).not.toHaveBeenCalled();
});

test('the camera opens only with permission', async () => {
  Picker.launchCameraAsync.mockResolvedValue(photo({ width: 640, height: 480 }));
  Picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(picker.camera()).rejects.toMatchObject({ code: 'photo/denied' });
  expect(Picker.launchCameraAsync).not.toHaveBeenCalled();

  Picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  await picker.camera();
  expect(keptSize()).toBe('640x480');
});

test('a photo picked while Android ended the app is recovered', async () => {
  Picker.getPendingResultAsync
    .mockResolvedValueOnce(photo({ width: 640, height: 480 }))
    .mockResolvedValue(null);
  await picker.interrupted();
  expect(keptSize()).toBe('640x480');
  expect(await picker.interrupted()).toBeNull();
});

test('a broken photo and a full disk are told apart', async () => {
  Picker.launchImageLibraryAsync.mockResolvedValue(photo({ width: 640, height: 480 }));
  write.mockRejectedValueOnce(new Error('No space left'));
  await expect(picker.library()).rejects.toMatchObject({ code: 'storage/write' });

  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: () => Promise.reject(new Error('Not an image')),
  });
  await expect(picker.library()).rejects.toMatchObject({ code: 'photo/unreadable' });
});
