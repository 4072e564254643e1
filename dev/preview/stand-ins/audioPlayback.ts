import type { AudioPlayback } from '../../../src/shared/device';
import { loadBlob } from './fileStore';

const STATUS_EVENTS = ['durationchange', 'timeupdate', 'play', 'pause', 'error'];

export const audioPlayback: AudioPlayback = {
  createPlayer(source, onStatus) {
    const audio = new Audio();
    let hasLoadFailed = false;
    let isReleased = false;

    function reportStatus(): void {
      if (!isReleased) {
        const hasFailed = hasLoadFailed || audio.error !== null;
        onStatus({
          isPlaying: !audio.paused && !hasFailed,
          hasFailed,
          positionSec: audio.currentTime,
          durationSec: Number.isFinite(audio.duration) ? audio.duration : 0,
        });
      }
    }

    STATUS_EVENTS.forEach((eventName) => audio.addEventListener(eventName, reportStatus));
    const sourceLoaded = loadBlob(source).then(
      (blob) => {
        audio.src = URL.createObjectURL(blob);
      },
      () => {
        hasLoadFailed = true;
        reportStatus();
      },
    );

    return {
      play: () => void sourceLoaded.then(() => audio.play()).catch(reportStatus),
      pause: () => void sourceLoaded.then(() => audio.pause()),
      async seekTo(positionSec) {
        await sourceLoaded;
        audio.currentTime = positionSec;
      },
      release() {
        isReleased = true;
        void sourceLoaded.then(() => {
          audio.pause();
          URL.revokeObjectURL(audio.src);
        });
      },
    };
  },
};
