import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {usePalette} from '../context/colorSchemeContext';

/** A pull-to-refresh control that spins for the user's pull, and not for background refetches. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={palette.accent}
        colors={[palette.accent]}
        progressBackgroundColor={palette.surface}
      />
    )
  );
}
