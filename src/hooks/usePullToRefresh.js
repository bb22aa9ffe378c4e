import { RefreshControl } from 'react-native';
import { usePalette } from './theme.js';
import { useAction } from './useAction.js';

export function usePullToRefresh(onRefresh) {
  const palette = usePalette();
  const { busy, run } = useAction(onRefresh);
  return (
    onRefresh && (
      <RefreshControl
        refreshing={busy}
        onRefresh={run}
        tintColor={palette.muted}
        colors={[palette.accent]}
        progressBackgroundColor={palette.card}
      />
    )
  );
}
