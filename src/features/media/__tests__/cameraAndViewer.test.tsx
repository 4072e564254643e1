import { act, fireEventAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createSignedInStore } from '../../../../tests/support/createSignedInStore';
import { pressButton } from '../../../../tests/support/interactions';
import { buildMediaItem } from '../../../../tests/support/records';
import { DeviceProviders } from '../../../app/DeviceProviders';
import { StoreProviders } from '../../../app/StoreProviders';
import { AudioRecordingContext } from '../AudioRecordingContext';
import { CameraModal } from '../components/camera/CameraModal';
import { MediaGrid } from '../components/MediaGrid';

const PHOTO = buildMediaItem();
const VIDEO = buildMediaItem({ kind: 'video', durationSec: 12 });

async function renderWithStore(element: ReactElement, { isRecordingAudio = false } = {}) {
  const { store, services } = await createSignedInStore();
  await renderAsync(
    <DeviceProviders services={services}>
      <StoreProviders store={store}>
        <AudioRecordingContext value={isRecordingAudio}>{element}</AudioRecordingContext>
      </StoreProviders>
    </DeviceProviders>,
  );
  return services;
}

jest.useFakeTimers();

describe('camera', () => {
  async function renderCamera(options?: { isRecordingAudio: boolean }) {
    const handlers = { onCapture: jest.fn(), onClose: jest.fn() };
    const services = await renderWithStore(
      <CameraModal title="0 of 20" allowsVideos {...handlers} />,
      options,
    );
    return { services, ...handlers };
  }

  async function startRecording() {
    await fireEventAsync.press(screen.getByRole('tab', { name: 'Video' }));
    await pressButton('Start recording');
  }

  test('takes photos in a row', async () => {
    const { onCapture } = await renderCamera();

    await pressButton('Take photo');
    await pressButton('Take photo');

    expect(onCapture.mock.calls).toMatchObject([[{ kind: 'photo' }], [{ kind: 'photo' }]]);
  });

  test('counts down from 60 s during a recording', async () => {
    await renderCamera();
    await startRecording();

    await act(async () => jest.advanceTimersByTime(15_000));

    expect(screen.getByText('45 s left')).toBeOnTheScreen();
  });

  test('closing during a recording keeps the video', async () => {
    const { onCapture, onClose } = await renderCamera();
    await startRecording();

    await pressButton('Close');

    expect(onCapture.mock.calls).toMatchObject([[{ kind: 'video' }]]);
    expect(onClose).not.toHaveBeenCalled();
  });

  test('records without sound when the microphone is denied', async () => {
    const { services } = await renderCamera();
    services.cameraPermissions.microphonePermission = 'denied';

    await fireEventAsync.press(screen.getByRole('tab', { name: 'Video' }));

    expect(screen.getByTestId('camera-preview')).toHaveProp('isMuted', true);
    expect(screen.getByText(/videos have no sound/)).toBeOnTheScreen();
  });

  test('switches to the front camera', async () => {
    await renderCamera();

    await pressButton('Switch camera');

    expect(screen.getByTestId('camera-preview')).toHaveProp('facing', 'front');
  });

  test('names a full disk', async () => {
    const { services } = await renderCamera();
    services.fileStore.isDiskFull = true;

    await pressButton('Take photo');

    expect(screen.getByRole('alert')).toHaveTextContent(/Free up some space/);
  });

  test('starts again after a failure to start', async () => {
    await renderCamera();
    await fireEventAsync(screen.getByTestId('camera-preview'), 'error');

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('offers no video during a meeting recording', async () => {
    await renderCamera({ isRecordingAudio: true });

    expect(screen.queryByRole('tab', { name: 'Video' })).not.toBeOnTheScreen();
    expect(screen.getByText(/until the meeting recording stops/)).toBeOnTheScreen();
  });
});

describe('viewer', () => {
  const grid = <MediaGrid mediaItems={[PHOTO, VIDEO]} getCaption={({ kind }) => `Plant ${kind}`} />;

  test('plays a video from the server with the session token', async () => {
    await renderWithStore(grid);

    await pressButton('Video 2 of 2');

    expect(screen.getByTestId('video-player').props.source).toMatchObject({
      uri: expect.stringContaining(`/media/${VIDEO.id}/content`),
      headers: { Authorization: 'Bearer token' },
    });
  });

  test('stops a video that is swiped away', async () => {
    await renderWithStore(grid);
    await pressButton('Video 2 of 2');
    const { width, height } = Dimensions.get('window');

    await fireEventAsync.scroll(screen.getByTestId('media-pager'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 0 },
        contentSize: { width: 2 * width, height },
        layoutMeasurement: { width, height },
      },
    });

    expect(screen.getByText('Plant photo')).toBeOnTheScreen();
    expect(screen.queryByTestId('video-player')).not.toBeOnTheScreen();
  });

  test('disables swiping while a photo is zoomed', async () => {
    await renderWithStore(grid);
    await pressButton('Photo 1 of 2');

    await act(async () => fireGestureHandler(getByGestureTestId('double-tap')));

    await waitFor(() => expect(screen.getByTestId('media-pager')).toHaveProp('scrollEnabled', false));
  });

  test('mounts no player during a meeting recording', async () => {
    await renderWithStore(grid, { isRecordingAudio: true });

    await pressButton('Video 2 of 2');

    expect(screen.queryByTestId('video-player')).not.toBeOnTheScreen();
    expect(screen.getByText(/until the meeting recording stops/)).toBeOnTheScreen();
  });

  async function openUncachedPhotoOffline() {
    const services = await renderWithStore(grid);
    await act(async () => services.networkMonitor.setOnline(false));
    await pressButton('Photo 1 of 2');
    await fireEventAsync(screen.getByRole('img', { name: 'Photo 1 of 2' }), 'error');
    return services;
  }

  test('explains a photo that is unavailable offline', async () => {
    await openUncachedPhotoOffline();

    expect(screen.getByText('This file is not on this phone. Connect to open it.')).toBeOnTheScreen();
  });

  test('loads the photo again on reconnecting', async () => {
    const services = await openUncachedPhotoOffline();

    await act(async () => services.networkMonitor.setOnline(true));

    expect(screen.getByRole('img', { name: 'Photo 1 of 2' })).toBeOnTheScreen();
  });
});
