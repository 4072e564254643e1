import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { CameraHandle, CameraPreviewProps, CapturedMedia } from '../../../src/shared/device';
import { getRecordingFormat, recordBlob, stopStream } from './mediaCapture';
import { FILL_PARENT } from './mediaViews';

type VideoLimits = Parameters<CameraHandle['recordVideo']>[0];

async function captureFrame(video: HTMLVideoElement): Promise<CapturedMedia> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return { kind: 'photo', uri: URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' })) };
}

async function captureVideo(
  recorder: MediaRecorder,
  { maxDurationSec, maxSizeBytes }: VideoLimits,
): Promise<CapturedMedia> {
  const startedAtMs = Date.now();
  const timer = setTimeout(() => recorder.stop(), maxDurationSec * 1000);
  const blob = await recordBlob(recorder, ({ size }) => {
    if (size >= maxSizeBytes) {
      recorder.stop();
    }
  });
  clearTimeout(timer);
  const durationSec = Math.min(maxDurationSec, Math.ceil((Date.now() - startedAtMs) / 1000));
  return { kind: 'video', uri: URL.createObjectURL(blob), mimeType: blob.type, durationSec };
}

export function CameraPreview({
  ref,
  mode,
  facing,
  isMuted,
  style,
  onReady,
  onError,
}: CameraPreviewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    const streamRequest = navigator.mediaDevices
      .getUserMedia({
        video: { facingMode: facing === 'front' ? 'user' : 'environment' },
        audio: mode === 'video' && !isMuted,
      })
      .catch(() => reportError());
    void streamRequest.then((stream) => {
      if (stream && isCurrent && videoRef.current) {
        videoRef.current.srcObject = stream;
      }
    });
    return () => {
      isCurrent = false;
      void streamRequest.then((stream) => stream && stopStream(stream));
    };
  }, [mode, facing, isMuted]);

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        if (!videoRef.current) {
          throw new Error('takePhoto requires a mounted camera');
        }
        return captureFrame(videoRef.current);
      },

      async recordVideo(limits) {
        const stream = videoRef.current?.srcObject;
        if (!(stream instanceof MediaStream)) {
          throw new Error('recordVideo requires a camera that has called onReady');
        }
        recorderRef.current = new MediaRecorder(stream, { mimeType: getRecordingFormat('video').mimeType });
        return captureVideo(recorderRef.current, limits);
      },

      stopRecording: () => recorderRef.current?.stop(),
    }),
    [],
  );

  return (
    <View style={style}>
      <video
        ref={videoRef}
        autoPlay
        muted
        playsInline
        style={{ ...FILL_PARENT, objectFit: 'cover' }}
        onLoadedData={onReady}
      />
    </View>
  );
}
