import { RADIUS } from '../constants/theme';
import { useLead } from '../hooks/useLead';
import { ErrorState } from './ui/ErrorState';
import { LoadingState } from './ui/LoadingState';
import { ScrollScreen } from './ui/ScrollScreen';
import { Skeleton } from './ui/Skeleton';
import { SkeletonList } from './ui/SkeletonList';
import { StackHeader } from './ui/StackHeader';

const DELETED_LEAD_ERROR = { status: 404, message: 'This lead was deleted.' };

/** Renders `children(lead)`, or a screen with the loading or error state. */
export function LeadLoader({ leadId, children }) {
  const { lead, isLoading, error, refetch } = useLead(leadId);
  if (lead) return children(lead);

  return (
    <ScrollScreen header={<StackHeader />}>
      {isLoading ? (
        <LoadingState>
          <Skeleton height={176} radius={RADIUS.card} />
          <SkeletonList rowCount={3} />
        </LoadingState>
      ) : (
        <ErrorState error={error ?? DELETED_LEAD_ERROR} onRetry={refetch} />
      )}
    </ScrollScreen>
  );
}
