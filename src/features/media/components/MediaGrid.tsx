import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Touchable } from '../../../shared/ui';
import type { ViewableMedia } from '../hooks/useMediaSource';
import { MediaThumbnail } from './MediaThumbnail';
import { TileCell, TileGrid } from './TileGrid';
import { MediaViewer } from './viewer/MediaViewer';

interface MediaGridProps<Media> {
  mediaItems: readonly Media[];
  /** The line that the viewer shows below an item. */
  getCaption?(media: Media): string | undefined;
  /** `TileCell` elements that precede the thumbnails. */
  leadingTiles?: ReactNode;
  renderOverlay?(media: Media, mediaLabel: string): ReactNode;
}

/** Thumbnails that open the full-screen viewer. */
export function MediaGrid<Media extends ViewableMedia>({
  mediaItems,
  getCaption,
  leadingTiles,
  renderOverlay,
}: MediaGridProps<Media>): ReactNode {
  const { t } = useTranslation('media');
  const [openedIndex, setOpenedIndex] = useState<number | null>(null);
  const pages = mediaItems.map((media, index) => ({
    media,
    label: t(media.kind === 'video' ? 'videoPosition' : 'photoPosition', {
      position: index + 1,
      total: mediaItems.length,
    }),
    caption: getCaption?.(media),
  }));

  const openViewer = (index: number): void => {
    Keyboard.dismiss();
    setOpenedIndex(index);
  };

  return (
    <TileGrid>
      {leadingTiles}
      {pages.map(({ media, label }, index) => (
        <TileCell key={media.id}>
          <Touchable aria-label={label} onPress={() => openViewer(index)}>
            <MediaThumbnail media={media} />
          </Touchable>
          {renderOverlay?.(media, label)}
        </TileCell>
      ))}
      {openedIndex !== null && (
        <MediaViewer pages={pages} initialIndex={openedIndex} onClose={() => setOpenedIndex(null)} />
      )}
    </TileGrid>
  );
}
