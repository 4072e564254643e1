import type { Ref } from 'react';
import type { StyleProp, ViewStyle, ImageStyle } from 'react-native';
import type { FileSource } from './network';
import type { PermissionStatus } from './system';

/** A photo or video in temporary storage. */
export type CapturedMedia =
  { kind: 'photo'; uri: string } | { kind: 'video'; uri: string; mimeType: string; durationSec: number };

export interface PickedDocument {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface MediaPicker {
  /** Resolves with an empty list when the user cancels. `selectionLimit` must be positive. */
  pickMedia(options: { selectionLimit: number; allowsVideos: boolean }): Promise<CapturedMedia[]>;
  /** Returns the selection that was lost when Android destroyed the app behind the picker. */
  recoverPendingMedia(): Promise<CapturedMedia[]>;
  /** Resolves with null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export interface PhotoProcessor {
  /** Downscales the photo at `uri`, encodes it as JPEG and returns the URI of the temporary result. */
  convertToJpeg(uri: string): Promise<string>;
}

export interface CameraPermissions {
  requestCameraPermission(): Promise<PermissionStatus>;
  requestMicrophonePermission(): Promise<PermissionStatus>;
}

export interface CameraHandle {
  takePhoto(): Promise<CapturedMedia>;
  /** Resolves when `stopRecording` is called or a limit is reached. */
  recordVideo(limits: { maxDurationSec: number; maxSizeBytes: number }): Promise<CapturedMedia>;
  stopRecording(): void;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  mode: 'photo' | 'video';
  facing: 'back' | 'front';
  isMuted: boolean;
  style?: StyleProp<ViewStyle>;
  /** Called again after each change of `mode`. */
  onReady(): void;
  onError(): void;
}

export interface ImageViewProps {
  source: FileSource;
  contentFit: 'cover' | 'contain';
  accessibilityLabel: string;
  style?: StyleProp<ImageStyle>;
  onError?(): void;
}

export interface VideoPlayerProps {
  source: FileSource;
  style?: StyleProp<ViewStyle>;
  onError(): void;
}
