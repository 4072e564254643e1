import { createContext, useContext, useSyncExternalStore } from 'react';
import type { MeetingRecorder, RecorderState, RecordingStatus } from '../model/MeetingRecorder';

export const MeetingRecorderContext = createContext<MeetingRecorder | null>(null);

export function useMeetingRecorder(): MeetingRecorder {
  const recorder = useContext(MeetingRecorderContext);
  if (!recorder) {
    throw new Error('useMeetingRecorder requires a MeetingProvider');
  }
  return recorder;
}

/** Renders again only when the selected value changes, because the state changes five times a second. */
export function useRecorderState<Value>(selectValue: (state: RecorderState) => Value): Value {
  const recorder = useMeetingRecorder();
  return useSyncExternalStore(recorder.addListener, () => selectValue(recorder.getState()));
}

export function useRecordingStatus(committeeId: string): RecordingStatus {
  return useRecorderState((state) => (state.committeeId === committeeId ? state.status : 'idle'));
}
