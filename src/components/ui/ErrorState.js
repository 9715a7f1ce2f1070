import { EmptyState } from './EmptyState';

function describeError(error) {
  if (error.kind === 'network') {
    return {
      icon: 'cloud-offline-outline',
      tone: 'warning',
      title: 'No connection',
      message: 'This needs a signal. Try again when you’re back online.',
    };
  }
  const { status, message } = error;
  if (status === 403) {
    return {
      icon: 'lock-closed-outline',
      tone: 'neutral',
      title: 'You don’t have access',
      message,
    };
  }
  if (status === 404) {
    return { icon: 'search-outline', tone: 'neutral', title: 'No longer here', message };
  }
  return { icon: 'alert-circle-outline', tone: 'danger', title: 'Couldn’t load this', message };
}

/** True for an API error that a retry cannot fix, and that makes cached data invalid. */
export function isAccessError(error) {
  return error?.status === 403 || error?.status === 404;
}

export function ErrorState({ error, onRetry, ...emptyStateProps }) {
  const canRetry = Boolean(onRetry) && !isAccessError(error);

  return (
    <EmptyState
      {...describeError(error)}
      actionLabel={canRetry ? 'Try again' : undefined}
      actionVariant="tinted"
      onAction={() => onRetry()}
      {...emptyStateProps}
    />
  );
}
