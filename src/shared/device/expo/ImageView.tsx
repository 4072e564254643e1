import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import type { ImageViewProps } from '../contracts/media';

export function ImageView({
  source,
  contentFit,
  accessibilityLabel,
  style,
  onError,
}: ImageViewProps): ReactNode {
  return (
    <Image
      accessible={accessibilityLabel !== ''}
      accessibilityLabel={accessibilityLabel}
      source={source}
      // A recycled list row would otherwise show its previous image until this one loads.
      recyclingKey={source.uri}
      cachePolicy="memory-disk"
      contentFit={contentFit}
      style={style}
      onError={onError}
    />
  );
}
