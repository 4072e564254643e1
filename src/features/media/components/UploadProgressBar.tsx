import type { ReactNode } from 'react';
import { ProgressBar } from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { selectUploadRatio } from '../model/selectors';

/** Renders nothing unless the file of `recordId` is being sent. */
export function UploadProgressBar({ recordId, label }: { recordId: string; label: string }): ReactNode {
  const uploadRatio = useAppSelector((state) => selectUploadRatio(state, recordId));
  return uploadRatio !== null && <ProgressBar value={uploadRatio} label={label} tone="info" />;
}
