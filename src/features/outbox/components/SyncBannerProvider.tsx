import { useRoute } from '@react-navigation/native';
import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../shared/navigation';
import { ScreenBannerContext, SyncBanner } from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { useRefusalToasts } from '../hooks/useRefusalToasts';
import { useSustainedCondition } from '../hooks/useSustainedCondition';
import {
  OVERALL_STATUS_STYLES,
  selectAttentionCount,
  selectOverallStatus,
  selectPendingCount,
} from '../model/syncSummary';

// The banner shifts the layout, so a save that syncs sooner than this shows none.
const SENDING_BANNER_DELAY_MS = 4_000;

/** Reports the state of the outbox on every screen below it, with a banner and with toasts. */
export function SyncBannerProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('outbox');
  const status = useAppSelector(selectOverallStatus);
  const count = useAppSelector(status === 'attention' ? selectAttentionCount : selectPendingCount);
  const isSendingSlow = useSustainedCondition(status === 'sending', SENDING_BANNER_DELAY_MS);
  useRefusalToasts();

  const banner = useMemo(() => {
    if (status === 'synced' || status === 'downloading' || (status === 'sending' && !isSendingSlow)) {
      return null;
    }
    return (
      <PendingUploadsLink {...OVERALL_STATUS_STYLES[status]} message={t(`banner.${status}`, { count })} />
    );
  }, [count, isSendingSlow, status, t]);

  return <ScreenBannerContext value={banner}>{children}</ScreenBannerContext>;
}

/** Renders nothing on Pending uploads, which reports the same state in its body. */
function PendingUploadsLink(props: Omit<ComponentProps<typeof SyncBanner>, 'onPress'>): ReactNode {
  const navigation = useStackNavigation();
  const route = useRoute();
  if (route.name === 'PendingUploads') {
    return null;
  }
  return <SyncBanner {...props} onPress={() => navigation.navigate('PendingUploads')} />;
}
