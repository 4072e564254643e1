import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { CameraPreviewProps } from '../contracts/media';

// About 31 MB a minute. At its default bitrate, 720p reaches 95 MB a minute.
const VIDEO_BITS_PER_SECOND = 4_000_000;
const VIDEO_MIME_TYPE = Platform.OS === 'ios' ? 'video/quicktime' : 'video/mp4';

export function CameraPreview({
  ref,
  mode,
  facing,
  isMuted,
  style,
  onReady,
  onError,
}: CameraPreviewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  // A 30 s auto-lock would otherwise end a 60 s video halfway.
  useKeepAwake();

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const photo = await cameraRef.current?.takePictureAsync();
        if (!photo) {
          throw new Error('takePictureAsync returned no photo');
        }
        return { kind: 'photo', uri: photo.uri };
      },

      async recordVideo({ maxDurationSec, maxSizeBytes }) {
        const startedAtMs = Date.now();
        // iOS ignores videoBitrate unless a codec is named.
        const video = await cameraRef.current?.recordAsync({
          maxDuration: maxDurationSec,
          maxFileSize: maxSizeBytes,
          codec: 'avc1',
        });
        if (!video) {
          throw new Error('recordAsync returned no video');
        }
        // The result has no duration, and the elapsed time also includes finalizing the file.
        const durationSec = Math.min(maxDurationSec, Math.ceil((Date.now() - startedAtMs) / 1000));
        return { kind: 'video', uri: video.uri, mimeType: VIDEO_MIME_TYPE, durationSec };
      },

      stopRecording: () => cameraRef.current?.stopRecording(),
    }),
    [],
  );

  return (
    <CameraView
      // iOS calls onCameraReady once per mount.
      key={mode}
      ref={cameraRef}
      mode={mode === 'photo' ? 'picture' : 'video'}
      facing={facing}
      // An unmuted camera takes the microphone, which a photo does not need.
      mute={isMuted || mode === 'photo'}
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      responsiveOrientationWhenOrientationLocked
      style={style}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
