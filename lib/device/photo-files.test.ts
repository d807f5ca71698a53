import { Paths } from 'expo-file-system';

import { encodePhoto } from './photo-encoder';
import { photoFiles } from './photo-files';

const mockFiles = new Set();

jest.mock('./photo-encoder');
// As in the real module: move is asynchronous, and delete throws for a missing file.
jest.mock('expo-file-system', () => {
  class File {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('');
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    create() {}
    delete() {
      if (!mockFiles.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    }
    async move(destination) {
      await Promise.resolve();
      this.delete();
      mockFiles.add(destination.uri);
    }
  }
  return { File, Directory: File, Paths: { document: {}, cache: { uri: 'file:///cache/' } } };
});

beforeEach(() => {
  Paths.document.uri = 'file:///documents/';
  mockFiles.clear();
  ['picked.heic', 'large.jpg', 'small.jpg'].forEach((name) =>
    mockFiles.add(`file:///cache/${name}`),
  );
  encodePhoto.mockResolvedValue({
    photoFileUri: 'file:///cache/large.jpg',
    thumbnailFileUri: 'file:///cache/small.jpg',
  });
});

test('saving leaves only the photo and its thumbnail', async () => {
  await photoFiles.savePhoto('file:///cache/picked.heic', 'photos/a.jpg');
  expect([...mockFiles]).toEqual([
    'file:///documents/photos/a.jpg',
    'file:///documents/photos/a-thumbnail.jpg',
  ]);
});

test('a source outside the cache is not deleted', async () => {
  mockFiles.add('file:///library/original.jpg');
  await photoFiles.savePhoto('file:///library/original.jpg', 'photos/a.jpg');
  expect(mockFiles).toContain('file:///library/original.jpg');
});

test('a failed thumbnail leaves no partial photo', async () => {
  mockFiles.delete('file:///cache/small.jpg');
  await expect(photoFiles.savePhoto('file:///cache/picked.heic', 'photos/a.jpg')).rejects.toThrow();
  expect([...mockFiles]).toEqual([]);
});

test('deleting a missing photo succeeds', async () => {
  await expect(photoFiles.deletePhoto('photos/missing.jpg')).resolves.toBeUndefined();
});

test('a stored URI follows a changed document directory', () => {
  Paths.document.uri = 'file:///new-container/';
  expect(photoFiles.getAbsoluteUri('photos/a.jpg')).toBe('file:///new-container/photos/a.jpg');
});
