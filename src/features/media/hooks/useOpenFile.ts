import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices, type FileViewer, type ViewableFile } from '../../../shared/device';
import { showToast } from '../../../shared/ui';
import { useAppSelector } from '../../../store';

interface FileActions {
  isOpening: boolean;
  openFile(): Promise<void>;
  shareFile(): Promise<void>;
}

/** Passes `file` to the system viewer or share sheet, and reports a failure in a toast. */
export function useOpenFile(file: ViewableFile): FileActions {
  const { t } = useTranslation('media');
  const { fileViewer } = useDeviceServices();
  const isOnline = useAppSelector((state) => state.syncStatus.isOnline);
  const [isOpening, setIsOpening] = useState(false);

  const callViewer = async (methodName: keyof FileViewer): Promise<void> => {
    if (isOpening) {
      return;
    }
    setIsOpening(true);
    try {
      await fileViewer[methodName](file);
    } catch {
      showToast({ message: t(`loadFailures.${getFailureCause(file, isOnline)}`), tone: 'negative' });
    } finally {
      setIsOpening(false);
    }
  };

  return { isOpening, openFile: () => callViewer('openFile'), shareFile: () => callViewer('shareFile') };
}

function getFailureCause({ source }: ViewableFile, isOnline: boolean): 'local' | 'offline' | 'failed' {
  if (!source.uri.startsWith('https:')) {
    return 'local';
  }
  return isOnline ? 'failed' : 'offline';
}
