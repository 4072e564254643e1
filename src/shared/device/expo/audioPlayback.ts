import { createAudioPlayer } from 'expo-audio';
import type { AudioPlayback } from '../contracts/audio';
import type { AudioSession } from './AudioSession';

// By default iOS deactivates the audio session when a player pauses, which would end a recording.
const PLAYER_OPTIONS = { updateInterval: 250, keepAudioSessionActive: true };
const END_TOLERANCE_SEC = 0.1;

export function createAudioPlayback(audioSession: AudioSession): AudioPlayback {
  return {
    createPlayer(source, onStatus) {
      const player = createAudioPlayer(source, PLAYER_OPTIONS);
      let isPlayRequested = false;
      let hasFailed = false;

      const subscription = player.addListener('playbackStatusUpdate', (status) => {
        // Only one update carries the error; later ones reset it to null.
        hasFailed ||= Boolean(status.error);
        onStatus({
          isPlaying: status.playing && !status.didJustFinish,
          hasFailed,
          positionSec: status.currentTime,
          durationSec: status.duration,
        });
      });

      async function startPlayback(): Promise<void> {
        // A player that has reached the end ignores play().
        if (player.duration > 0 && player.currentTime >= player.duration - END_TOLERANCE_SEC) {
          await player.seekTo(0);
        }
        await audioSession.preparePlayback();
        if (isPlayRequested) {
          player.play();
        }
      }

      function pause(): void {
        isPlayRequested = false;
        player.pause();
      }

      return {
        play() {
          isPlayRequested = true;
          startPlayback().catch(() =>
            onStatus({ isPlaying: false, hasFailed: true, positionSec: 0, durationSec: 0 }),
          );
        },
        pause,
        seekTo: (positionSec) => player.seekTo(positionSec),
        release() {
          subscription.remove();
          pause();
          // remove() only unregisters the player; release() frees the native object.
          player.remove();
          player.release();
        },
      };
    },
  };
}
