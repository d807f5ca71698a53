import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from './photo-picker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

test('a denied camera rejects without launching', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });
  await expect(photoPicker.takePhoto()).rejects.toThrow('denied');
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a cancelled picker gives null', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photoPicker.choosePhoto()).toBeNull();
});

test.each([
  [{ canceled: false, assets: [{ uri: 'file:///cache/a.jpg' }] }, 'file:///cache/a.jpg'],
  [{ code: 'ERR', message: 'Failed' }, null],
  [null, null],
])('the pending result %j gives %s', async (result, expected) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);
  expect(await photoPicker.getPendingPhoto()).toBe(expected);
});
