import { useContext, useEffect, useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useDeviceServices } from '../../../shared/device';
import { ScreenBannerContext } from '../../../shared/ui';
import { useAppStore } from '../../../store';
import { AudioRecordingContext } from '../../media';
import { MeetingRecorderContext } from '../hooks/useMeetingRecorder';
import { MeetingRecorder } from '../model/MeetingRecorder';
import { MinutesAutosave } from './minutes/MinutesAutosave';
import { RecordingBanner } from './recording/RecordingBanner';

/** Keeps recording and saving minutes on every screen, and adds the recording indicator to their banner. */
export function MeetingProvider({ children }: { children: ReactNode }): ReactNode {
  const store = useAppStore();
  const services = useDeviceServices();
  const [recorder] = useState(() => new MeetingRecorder(store, services));
  const isRecording = useSyncExternalStore(
    recorder.addListener,
    () => recorder.getState().status === 'recording',
  );
  const outerBanner = useContext(ScreenBannerContext);
  const banner = useMemo(
    () => (
      <>
        <RecordingBanner />
        {outerBanner}
      </>
    ),
    [outerBanner],
  );

  useEffect(() => recorder.beginSession(), [recorder]);

  return (
    <MeetingRecorderContext value={recorder}>
      <AudioRecordingContext value={isRecording}>
        <ScreenBannerContext value={banner}>{children}</ScreenBannerContext>
      </AudioRecordingContext>
      <MinutesAutosave />
    </MeetingRecorderContext>
  );
}
