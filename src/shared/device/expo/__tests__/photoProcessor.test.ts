import { photoProcessor } from '../photoProcessor';

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const { ImageManipulator } = jest.requireMock('expo-image-manipulator');
const PHOTO_URI = 'file:///cache/photo.heic';

function stubPhoto(width: number, height: number) {
  const image = {
    width,
    height,
    saveAsync: jest.fn().mockResolvedValue({ uri: 'file:///cache/result.jpg' }),
    release: jest.fn(),
  };
  const context = {
    renderAsync: jest.fn().mockResolvedValue(image),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

test('returns the photo re-encoded as JPEG', async () => {
  const { image } = stubPhoto(800, 600);

  const uri = await photoProcessor.convertToJpeg(PHOTO_URI);

  expect(uri).toBe('file:///cache/result.jpg');
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test.each([
  [4032, 3024, [{ width: 2048 }]],
  [3024, 4032, [{ height: 2048 }]],
  [2048, 1536, []],
])('resizes a %i × %i photo with %j', async (width, height, expectedSizes) => {
  const { context } = stubPhoto(width, height);

  await photoProcessor.convertToJpeg(PHOTO_URI);

  expect(context.resize.mock.calls.flat()).toEqual(expectedSizes);
});

test('releases the context and both rendered images when saving fails', async () => {
  const { image, context } = stubPhoto(4032, 3024);
  image.saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(photoProcessor.convertToJpeg(PHOTO_URI)).rejects.toThrow('No space left');

  expect(image.release).toHaveBeenCalledTimes(2);
  expect(context.release).toHaveBeenCalledTimes(1);
});
