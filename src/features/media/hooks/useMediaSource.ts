import { useState } from 'react';
import type { MediaItemRecord } from '../../../shared/api';
import { useDeviceServices, type FileSource } from '../../../shared/device';
import { useAppSelector, useFileSource, type StoredFile } from '../../../store';

/** A saved media item, or one in a form, which has `file`. */
export type ViewableMedia = Pick<MediaItemRecord, 'id' | 'kind' | 'durationSec'> & { file?: StoredFile };

export interface MediaSource {
  source: FileSource;
  failureCause: 'offline' | 'failed' | null;
  reportFailure(): void;
  clearFailure(): void;
}

/** Locates the file of `media` and tracks a failure to load it. Reconnecting or a new source clears the failure. */
export function useMediaSource(media: ViewableMedia, variant: 'content' | 'thumbnail'): MediaSource {
  const { fileStore } = useDeviceServices();
  const isOnline = useAppSelector((state) => state.syncStatus.isOnline);
  const savedSource = useFileSource(media.id, `/media/${media.id}/${variant}`);
  const source = media.file ? { uri: fileStore.getUri(media.file.storageName) } : savedSource;
  const [failure, setFailure] = useState<{ uri: string; cause: MediaSource['failureCause'] } | null>(null);

  if (failure && (failure.uri !== source.uri || (failure.cause === 'offline' && isOnline))) {
    setFailure(null);
  }

  return {
    source,
    failureCause: failure?.cause ?? null,
    reportFailure: () =>
      setFailure({ uri: source.uri, cause: isOnline || media.file ? 'failed' : 'offline' }),
    clearFailure: () => setFailure(null),
  };
}
