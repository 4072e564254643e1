export { AudioRecordingContext } from './AudioRecordingContext';
export { FileField, type FileSelection } from './components/FileField';
export { MediaField, type MediaFieldProps } from './components/MediaField';
export { MediaGrid } from './components/MediaGrid';
export { MediaStrip } from './components/MediaStrip';
export { UploadProgressBar } from './components/UploadProgressBar';
export { useFilePicker } from './hooks/useFilePicker';
export { useOpenFile } from './hooks/useOpenFile';
export { formatFileDetails, getFileIcon, removeExtension } from './model/fileTypes';
export {
  deleteUnqueuedFile,
  importSelection,
  type ImportedFile,
  type ImportedMedia,
} from './model/fileImport';
export { MAX_MEDIA_COUNT } from './model/limits';
export { pickLibraryMedia } from './model/library';
export { selectUploadRatio } from './model/selectors';
