import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { useThemedStyles, type Theme } from '../../../../shared/theme';
import { AppText, IconButton } from '../../../../shared/ui';
import type { ViewableMedia } from '../../hooks/useMediaSource';
import { FullScreenModal } from '../FullScreenModal';
import { PhotoPage, VideoPage } from './MediaPages';

interface ViewerPage {
  media: ViewableMedia;
  label: string;
  caption?: string;
}

interface MediaViewerProps {
  pages: ViewerPage[];
  initialIndex: number;
  onClose(): void;
}

export function MediaViewer({ pages: latestPages, initialIndex, onClose }: MediaViewerProps): ReactNode {
  const { t } = useTranslation('media');
  const styles = useThemedStyles(createStyles);
  const { width } = useWindowDimensions();
  const [pageHeight, setPageHeight] = useState(0);
  const listRef = useRef<FlatList<ViewerPage>>(null);
  // A sync that adds or removes an item must not shift the page being viewed.
  const [pages] = useState(latestPages);
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);
  const activePage = pages[activeIndex];

  const showPage = (index: number): void => {
    setActiveIndex(index);
    setZoomedIndex(null);
    listRef.current?.scrollToIndex({ index, animated: false });
  };

  const trackScroll = (offset: number): void =>
    setActiveIndex(Math.min(pages.length - 1, Math.max(0, Math.round(offset / width))));

  return (
    <FullScreenModal title={activePage?.label ?? ''} onClose={onClose}>
      <FlatList
        ref={listRef}
        testID="media-pager"
        tabIndex={0}
        data={pages}
        style={styles.pager}
        horizontal
        pagingEnabled
        scrollEnabled={zoomedIndex !== activeIndex}
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        keyExtractor={({ media }) => media.id}
        getItemLayout={(_pages, index) => ({ index, length: width, offset: width * index })}
        onLayout={(event) => setPageHeight(event.nativeEvent.layout.height)}
        onScroll={(event) => trackScroll(event.nativeEvent.contentOffset.x)}
        renderItem={({ item: { media, label }, index }) => (
          <View style={[styles.page, { width, height: pageHeight }]}>
            {media.kind === 'video' ? (
              <VideoPage media={media} isActive={index === activeIndex} />
            ) : (
              <PhotoPage
                media={media}
                label={label}
                isZoomed={index === zoomedIndex}
                onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? index : null)}
              />
            )}
          </View>
        )}
      />
      <View style={styles.footer}>
        <IconButton
          icon="chevron-left"
          label={t('viewer.previous')}
          isDisabled={activeIndex === 0}
          onPress={() => showPage(activeIndex - 1)}
        />
        <AppText variant="secondary" tone="muted" isCentered numberOfLines={2} style={styles.caption}>
          {activePage?.caption}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('viewer.next')}
          isDisabled={activeIndex === pages.length - 1}
          onPress={() => showPage(activeIndex + 1)}
        />
      </View>
    </FullScreenModal>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    pager: { flex: 1 },
    page: { overflow: 'hidden' },
    footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.gutter },
    caption: { flex: 1 },
  });
