import type { PermissionStatus } from '../../../src/shared/device';

export function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

export async function requestCapturePermission(
  constraints: MediaStreamConstraints,
): Promise<PermissionStatus> {
  try {
    stopStream(await navigator.mediaDevices.getUserMedia(constraints));
    return 'granted';
  } catch (error) {
    // A missing or busy device is not a refusal. It fails when capture starts, as on a phone.
    return error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'granted';
  }
}

/** Prefers MP4, the container that phones record. */
export function getRecordingFormat(kind: 'audio' | 'video'): { mimeType: string; extension: string } {
  const extension = MediaRecorder.isTypeSupported(`${kind}/mp4`) ? 'mp4' : 'webm';
  return { mimeType: `${kind}/${extension}`, extension };
}

const CHUNK_DURATION_MS = 1000;

/** Starts `recorder`, passes each longer prefix to `onProgress`, and resolves with the whole recording. */
export function recordBlob(recorder: MediaRecorder, onProgress: (blob: Blob) => void): Promise<Blob> {
  let blob = new Blob([], { type: recorder.mimeType });
  recorder.ondataavailable = ({ data }) => {
    blob = new Blob([blob, data], { type: blob.type });
    onProgress(blob);
  };
  recorder.start(CHUNK_DURATION_MS);
  return new Promise((resolve) => {
    recorder.onstop = () => resolve(blob);
  });
}
