import { ImageManipulator } from 'expo-image-manipulator';

import { encodePhoto } from './photo-encoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

test.each([
  [4032, 3024, [{ width: 1600 }, { width: 360 }]],
  [3024, 4032, [{ height: 1600 }, { height: 360 }]],
  [800, 600, [{ width: 360 }]],
])(
  'a %i×%i source is resized by its long side and never enlarged',
  async (width, height, expected) => {
    const image = {
      width,
      height,
      saveAsync: async () => ({ uri: 'file:///cache/out.jpg' }),
      release() {},
    };
    const resize = jest.fn();
    ImageManipulator.manipulate.mockReturnValue({
      resize,
      renderAsync: async () => image,
      release() {},
    });

    await encodePhoto('file:///cache/picked.heic');
    expect(resize.mock.calls.flat()).toEqual(expected);
  },
);
