import { useCallback, useState } from 'react';
import { useAppSelector } from '../../../store';
import { selectPendingUpload, type PendingUpload } from '../model/pendingUploads';

interface UploadSheetController {
  /** Null until the sheet is first opened. */
  upload: PendingUpload | null;
  sheetProps: { isVisible: boolean; onClose(): void };
  openSheet(upload: PendingUpload): void;
}

/** Controls a sheet that follows one upload, and closes when that upload leaves the outbox. */
export function useUploadSheet(): UploadSheetController {
  const [openedUpload, setOpenedUpload] = useState<PendingUpload | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const currentUpload = useAppSelector((state) => selectPendingUpload(state, openedUpload?.key));
  if (isVisible && !currentUpload) {
    setIsVisible(false);
  }

  const openSheet = useCallback((upload: PendingUpload) => {
    setOpenedUpload(upload);
    setIsVisible(true);
  }, []);
  const onClose = (): void => setIsVisible(false);

  // `openedUpload` keeps the content in place while the sheet fades out.
  return { upload: currentUpload ?? openedUpload, sheetProps: { isVisible, onClose }, openSheet };
}
