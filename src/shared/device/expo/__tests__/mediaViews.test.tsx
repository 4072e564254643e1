import { render, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { ImageView } from '../ImageView';
import { VideoPlayer } from '../VideoPlayer';

const mockPlayer = { addListener: jest.fn().mockReturnValue({ remove: jest.fn() }) };

jest.mock('expo-image', () => ({ Image: 'ExpoImage' }));
jest.mock('expo-video', () => ({ VideoView: 'VideoView', useVideoPlayer: jest.fn(() => mockPlayer) }));

const SOURCE = { uri: 'https://server.test/media/1/content', headers: { Authorization: 'Bearer token' } };

test('loads an image with its authorization headers', () => {
  render(<ImageView source={SOURCE} contentFit="cover" accessibilityLabel="Photo 1" />);

  expect(screen.getByLabelText('Photo 1')).toHaveProp('source', SOURCE);
});

test('reports an image that fails to load', () => {
  const onError = jest.fn();
  render(<ImageView source={SOURCE} contentFit="cover" accessibilityLabel="Photo 1" onError={onError} />);

  screen.getByLabelText('Photo 1').props.onError();

  expect(onError).toHaveBeenCalled();
});

test('loads a video with its authorization headers', () => {
  render(<VideoPlayer source={SOURCE} onError={jest.fn()} />);

  expect(useVideoPlayer).toHaveBeenCalledWith(SOURCE, expect.any(Function));
});

test.each([
  ['error', 1],
  ['readyToPlay', 0],
])('the video status %s reports %i errors', (status, expectedErrorCount) => {
  const onError = jest.fn();
  render(<VideoPlayer source={SOURCE} onError={onError} />);
  const [, emitStatusChange] = mockPlayer.addListener.mock.lastCall;

  emitStatusChange({ status });

  expect(onError).toHaveBeenCalledTimes(expectedErrorCount);
});
