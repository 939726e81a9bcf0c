import { observer } from 'mobx-react-lite';
import type { LoadStatus } from '../stores/app';
import { EmptyState } from '../ui/empty-state';
import { CircleAlert, WifiOff } from '../ui/glyphs';
import { Skeleton, type SkeletonShape } from '../ui/skeleton';

export interface Loadable {
  readonly status: LoadStatus;
  readonly error: string | undefined;
  load(): Promise<void>;
}

interface NotReadyProps {
  source: Loadable;
  shape?: SkeletonShape;
}

/** What stands in for content that has not come: a skeleton, or the reason and a retry. */
export const NotReady = observer(function NotReady({ source, shape = 'rows' }: NotReadyProps) {
  const { status, error } = source;
  if (status === 'loading' || error === undefined) return <Skeleton shape={shape} />;

  const isOffline = status === 'offline';
  return (
    <EmptyState
      trouble
      glyph={isOffline ? WifiOff : CircleAlert}
      title={isOffline ? 'No connection' : 'This did not load'}
      message={isOffline ? 'This will load by itself once you are back online.' : error}
      action={{ label: 'Try again', kind: 'soft', onPress: () => void source.load() }}
    />
  );
});
