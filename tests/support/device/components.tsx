import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type ComponentType,
  type ReactNode,
} from 'react';
import { Image, View } from 'react-native';
import type {
  CameraPreviewProps,
  DateTimePickerProps,
  ImageViewProps,
  VideoPlayerProps,
} from '../../../src/shared/device';
import { SAMPLE_JPEG, SAMPLE_MP4 } from './sampleFiles';
import type { FakeFileStore } from './storage';

/** Drive it with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)` or `'cancel'`. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactNode {
  return <View testID="date-time-picker" {...props} />;
}

export function FakeImageView({ source, accessibilityLabel, style, onError }: ImageViewProps): ReactNode {
  return (
    <Image
      accessible
      role="img"
      aria-label={accessibilityLabel}
      source={source}
      style={style}
      onError={onError}
    />
  );
}

export function FakeVideoPlayer(props: VideoPlayerProps): ReactNode {
  return <View testID="video-player" {...props} />;
}

/** Returns a camera that writes its captures to `fileStore` as temporary files. */
export function createFakeCameraPreview(fileStore: FakeFileStore): ComponentType<CameraPreviewProps> {
  return function FakeCameraPreview({ ref, onReady, ...props }) {
    const finishRecordingRef = useRef<(() => void) | null>(null);
    const reportReady = useEffectEvent(onReady);

    useEffect(() => {
      reportReady();
    }, [props.mode]);

    useImperativeHandle(ref, () => ({
      takePhoto: async () => ({ kind: 'photo', uri: fileStore.addTemporaryFile('photo.jpg', SAMPLE_JPEG) }),
      async recordVideo() {
        await new Promise<void>((resolve) => {
          finishRecordingRef.current = resolve;
        });
        const uri = fileStore.addTemporaryFile('video.mp4', SAMPLE_MP4);
        return { kind: 'video', uri, mimeType: 'video/mp4', durationSec: 5 };
      },
      stopRecording: () => finishRecordingRef.current?.(),
    }));

    return <View testID="camera-preview" {...props} />;
  };
}
