import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { VisitRecord } from '../../../shared/api';
import { formatRelativeDateTime, useNow } from '../../../shared/lib';
import { useStackNavigation } from '../../../shared/navigation';
import { useThemedStyles, type Theme } from '../../../shared/theme';
import { AppText, IconCircle, ListItem } from '../../../shared/ui';
import { useAppSelector, useUserName } from '../../../store';
import { SyncStateBadge } from '../../../sync';
import { MediaStrip } from '../../media';
import { selectVisitMedia } from '../model/selectors';

export const VisitRow = memo(function VisitRow({ visit }: { visit: VisitRecord }): ReactNode {
  const navigation = useStackNavigation();
  const styles = useThemedStyles(createStyles);
  const now = useNow();
  const authorName = useUserName(visit.authorId);
  const mediaItems = useAppSelector((state) => selectVisitMedia(state, visit), shallowEqual);
  const openVisit = (): void => navigation.navigate('VisitDetail', { visitId: visit.id });

  return (
    <ListItem
      leading={<IconCircle icon="map-pin" size="small" />}
      title={visit.purpose}
      subtitle={`${formatRelativeDateTime(visit.visitedAt, now)}\n${authorName}`}
      trailing={<SyncStateBadge recordId={visit.id} />}
      onPress={openVisit}
    >
      {(visit.findings !== '' || mediaItems.length > 0) && (
        // Extends the touch target to the preview. Screen readers use the row itself.
        <Pressable accessible={false} tabIndex={-1} onPress={openVisit} style={styles.preview}>
          {visit.findings !== '' && (
            <AppText variant="secondary" numberOfLines={2}>
              {visit.findings}
            </AppText>
          )}
          {mediaItems.length > 0 && <MediaStrip mediaItems={mediaItems} />}
        </Pressable>
      )}
    </ListItem>
  );
});

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    // Aligned with the title, which follows the icon and its gap.
    preview: { gap: spacing.sm, marginTop: -spacing.sm, paddingLeft: spacing.xxl + spacing.md },
  });
