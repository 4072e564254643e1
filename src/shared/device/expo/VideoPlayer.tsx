import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import type { VideoPlayerProps } from '../contracts/media';

/** On iOS a mounted player switches the audio session to playback only: mount none during a recording. */
export function VideoPlayer({ source, style, onError }: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer(source, (createdPlayer) => createdPlayer.play());

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') {
      onError();
    }
  });

  return <VideoView player={player} nativeControls contentFit="contain" style={style} />;
}
