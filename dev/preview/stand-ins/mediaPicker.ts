import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import type { CapturedMedia, MediaPicker } from '../../../src/shared/device';
import { mediaPicker as expoMediaPicker } from '../../../src/shared/device/expo/mediaPicker';

function readVideoDurationSec(uri: string): Promise<number> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    // A streamed WebM file declares no duration.
    video.onloadedmetadata = () => resolve(Number.isFinite(video.duration) ? Math.round(video.duration) : 0);
    video.onerror = () => reject(new Error(`The browser cannot decode the video at ${uri}`));
    video.src = uri;
  });
}

async function convertAsset({ uri, mimeType }: DocumentPickerAsset): Promise<CapturedMedia> {
  if (!mimeType?.startsWith('video/')) {
    return { kind: 'photo', uri };
  }
  return { kind: 'video', uri, mimeType, durationSec: await readVideoDurationSec(uri) };
}

export const mediaPicker: MediaPicker = {
  ...expoMediaPicker,

  // A file input cannot enforce selectionLimit, so the app's own limit check reports any excess.
  async pickMedia({ selectionLimit, allowsVideos }) {
    const { assets } = await getDocumentAsync({
      type: allowsVideos ? ['image/*', 'video/*'] : 'image/*',
      multiple: selectionLimit > 1,
      base64: false,
    });
    return Promise.all((assets ?? []).map(convertAsset));
  },
};
