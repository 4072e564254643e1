import type { CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';
import type { ImageViewProps, VideoPlayerProps } from '../../../src/shared/device';
import { useObjectUrl } from './useObjectUrl';

export const FILL_PARENT: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  borderRadius: 'inherit',
};

export function ImageView({
  source,
  contentFit,
  accessibilityLabel,
  style,
  onError,
}: ImageViewProps): ReactNode {
  const objectUrl = useObjectUrl(source, onError);
  return (
    <View style={style}>
      {objectUrl !== null && (
        <img
          src={objectUrl}
          alt={accessibilityLabel}
          draggable={false}
          style={{ ...FILL_PARENT, objectFit: contentFit }}
          onError={onError}
        />
      )}
    </View>
  );
}

export function VideoPlayer({ source, style, onError }: VideoPlayerProps): ReactNode {
  const objectUrl = useObjectUrl(source, onError);
  return (
    <View style={style}>
      {objectUrl !== null && (
        <video src={objectUrl} autoPlay controls playsInline style={FILL_PARENT} onError={onError} />
      )}
    </View>
  );
}
