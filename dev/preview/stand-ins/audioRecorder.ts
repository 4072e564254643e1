import type { AudioRecorder } from '../../../src/shared/device';
import { writeStoredBlob } from './fileStore';
import { getRecordingFormat, recordBlob, requestCapturePermission, stopStream } from './mediaCapture';

const AUDIO_BITS_PER_SECOND = 32_000;

interface OpenPart {
  storageName: string;
  recorder: MediaRecorder;
  audioContext: AudioContext;
  analyser: AnalyserNode;
  recording?: Promise<Blob>;
}

async function openPart(storageName: string, mimeType: string): Promise<OpenPart> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);
  const recorder = new MediaRecorder(stream, { mimeType, audioBitsPerSecond: AUDIO_BITS_PER_SECOND });
  return { storageName, recorder, audioContext, analyser };
}

function measureLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  // The square root approximates the decibel scale that phones report.
  return Math.min(1, Math.sqrt(Math.max(...samples.map(Math.abs))));
}

export function createAudioRecorder(): AudioRecorder {
  let part: OpenPart | null = null;
  let startedAtMs = 0;
  let durationMs = 0;

  return {
    requestPermission: () => requestCapturePermission({ audio: true }),

    async preparePart() {
      const { mimeType, extension } = getRecordingFormat('audio');
      part = await openPart(`recording-${crypto.randomUUID()}.${extension}`, mimeType);
      durationMs = 0;
      return { storageName: part.storageName, mimeType, continuesInBackground: true };
    },

    startPart() {
      if (!part) {
        throw new Error('startPart requires a preceding preparePart');
      }
      const { recorder, storageName } = part;
      startedAtMs = Date.now();
      // Storing each prefix keeps the audio when the page reloads during a part.
      part.recording = recordBlob(recorder, (blob) => {
        durationMs = Date.now() - startedAtMs;
        void writeStoredBlob(storageName, blob);
      });
    },

    async stopPart() {
      if (!part) {
        return;
      }
      const { recorder, recording, audioContext, storageName } = part;
      part = null;
      recorder.stop();
      stopStream(recorder.stream);
      await audioContext.close();
      if (recording) {
        await writeStoredBlob(storageName, await recording);
      }
    },

    getStatus() {
      if (part?.recorder.state !== 'recording') {
        return { isRecording: false, durationMs, level: 0 };
      }
      return { isRecording: true, durationMs: Date.now() - startedAtMs, level: measureLevel(part.analyser) };
    },
  };
}
