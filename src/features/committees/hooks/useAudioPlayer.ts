import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  useDeviceServices,
  type AudioPlayer,
  type FileSource,
  type PlaybackStatus,
} from '../../../shared/device';

const INITIAL_STATUS: PlaybackStatus = { isPlaying: true, hasFailed: false, positionSec: 0, durationSec: 0 };

interface Playback extends PlaybackStatus {
  togglePlayback(): void;
  seekTo(positionSec: number): void;
  retryPlayback(): void;
}

/** Plays `source` from the moment that the component mounts. */
export function useAudioPlayer(source: FileSource): Playback {
  const { audioPlayback } = useDeviceServices();
  const playerRef = useRef<AudioPlayer>(null);
  const [status, setStatus] = useState(INITIAL_STATUS);
  const [retryCount, setRetryCount] = useState(0);

  function seekPlayer(positionSec: number): void {
    playerRef.current
      ?.seekTo(positionSec)
      .catch(() => setStatus((currentStatus) => ({ ...currentStatus, hasFailed: true })));
  }

  // `source` changes during playback when a part finishes uploading and its local file is deleted.
  const restorePlayback = useEffectEvent((player: AudioPlayer) => {
    if (status.positionSec > 0) {
      seekPlayer(status.positionSec);
    }
    if (status.isPlaying) {
      player.play();
    }
  });

  useEffect(() => {
    const player = audioPlayback.createPlayer(source, setStatus);
    playerRef.current = player;
    restorePlayback(player);
    return () => player.release();
  }, [audioPlayback, retryCount, source]);

  return {
    ...status,
    seekTo(positionSec) {
      setStatus({ ...status, positionSec });
      seekPlayer(positionSec);
    },
    togglePlayback: () => (status.isPlaying ? playerRef.current?.pause() : playerRef.current?.play()),
    retryPlayback() {
      setStatus({ ...status, isPlaying: true, hasFailed: false });
      setRetryCount(retryCount + 1);
    },
  };
}
