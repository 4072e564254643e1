import { useEffect, useRef } from 'react';
import { useAppDispatch } from '../../../store';
import { deleteUnqueuedFile, type ImportedFile } from '../model/fileImport';

/** Wraps `onImport` so that a file whose import ends after the component unmounts is deleted instead. */
export function useImportHandler<Imported extends ImportedFile>(
  onImport: (importedFile: Imported) => void,
): (importedFile: Imported) => void {
  const dispatch = useAppDispatch();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return (importedFile) => {
    if (isMountedRef.current) {
      onImport(importedFile);
    } else {
      void dispatch(deleteUnqueuedFile(importedFile.file.storageName));
    }
  };
}
