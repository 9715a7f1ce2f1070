import { ErrorState, isAccessError } from './ErrorState';
import { LoadingState } from './LoadingState';
import { StaleDataBanner } from './StaleDataBanner';

/** Renders the state of the RTK Query result `query`. `children` is a function of its data. */
export function QueryView({ query, skeleton, children }) {
  const { currentData, error, isFetching, refetch } = query;
  const hasData = currentData !== undefined && !isAccessError(error);

  if (hasData) {
    return (
      <>
        {error && <StaleDataBanner error={error} onRetry={refetch} />}
        {children?.(currentData)}
      </>
    );
  }
  if (error && !isFetching) return <ErrorState error={error} onRetry={refetch} />;
  return <LoadingState>{skeleton}</LoadingState>;
}
