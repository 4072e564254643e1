import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../../theme';

export type RefreshHandler = () => Promise<unknown>;

/** Returns a `refreshControl` element whose spinner shows until `onRefresh` settles. */
export function useRefreshControl(onRefresh?: RefreshHandler): ReactElement<RefreshControlProps> | undefined {
  const { colors, tones } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }

  const refreshContent = async (): Promise<void> => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={tones.brand.color}
      colors={[tones.brand.color]}
      progressBackgroundColor={colors.card}
    />
  );
}
