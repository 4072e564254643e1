import { useEffect, useEffectEvent, useState } from 'react';
import type { FileSource } from '../../../src/shared/device';
import { loadBlob } from './fileStore';

/** Media elements cannot send headers, so they get `source` as an object URL. Returns null while loading. */
export function useObjectUrl(source: FileSource, onError?: () => void): string | null {
  const [loadedFile, setLoadedFile] = useState<{ uri: string; objectUrl: string } | null>(null);
  const loadSource = useEffectEvent(() => loadBlob(source));
  const reportError = useEffectEvent(() => onError?.());

  useEffect(() => {
    let isCurrent = true;
    let objectUrl = '';
    loadSource().then(
      (blob) => {
        if (isCurrent) {
          objectUrl = URL.createObjectURL(blob);
          setLoadedFile({ uri: source.uri, objectUrl });
        }
      },
      () => isCurrent && reportError(),
    );
    return () => {
      isCurrent = false;
      URL.revokeObjectURL(objectUrl);
    };
  }, [source.uri]);

  return loadedFile?.uri === source.uri ? loadedFile.objectUrl : null;
}
