import { getDocumentAsync } from 'expo-document-picker';
import { getPendingResultAsync, launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import type { CapturedMedia, MediaPicker } from '../contracts/media';

function convertAsset({ type, uri, mimeType, duration: durationMs }: ImagePickerAsset): CapturedMedia {
  if (type !== 'video') {
    return { kind: 'photo', uri };
  }
  return {
    kind: 'video',
    uri,
    mimeType: mimeType ?? 'video/mp4',
    durationSec: Math.round((durationMs ?? 0) / 1000),
  };
}

// The system pickers run outside the app's process and need no permission.
export const mediaPicker: MediaPicker = {
  async pickMedia({ selectionLimit, allowsVideos }) {
    // The library treats a limit of 0 as unlimited.
    if (selectionLimit < 1) {
      throw new RangeError(`selectionLimit must be positive; received ${selectionLimit}`);
    }
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: allowsVideos ? ['images', 'videos'] : ['images'],
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
      orderedSelection: true,
      shouldDownloadFromNetwork: true,
    });
    return assets?.map(convertAsset) ?? [];
  },

  async recoverPendingMedia() {
    const result = await getPendingResultAsync();
    const assets = result && 'assets' in result ? result.assets : null;
    return assets?.map(convertAsset) ?? [];
  },

  async pickDocument() {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    return { uri: asset.uri, fileName: asset.name, mimeType: asset.mimeType || 'application/octet-stream' };
  },
};
