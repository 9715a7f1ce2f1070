import { Banner } from './Banner';

/** Shown above cached data when refreshing it failed with `error`. */
export function StaleDataBanner({ error, onRetry }) {
  const isOffline = error.kind === 'network';

  return (
    <Banner
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isOffline ? 'No connection.' : 'Couldn’t refresh.'}
      message="This may be out of date."
      actionLabel="Retry"
      onAction={() => onRetry()}
    />
  );
}
