import { createContext } from 'react';

/** True while a meeting is being recorded. On iOS a video player or video camera would interrupt it. */
export const AudioRecordingContext = createContext(false);
