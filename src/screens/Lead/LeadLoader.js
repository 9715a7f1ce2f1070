import { ErrorState } from '../../components/ui/ErrorState';
import { LoadingState } from '../../components/ui/LoadingState';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { Skeleton } from '../../components/ui/Skeleton';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { StackHeader } from '../../components/ui/StackHeader';
import { RADIUS } from '../../constants/theme';
import { useLead } from '../../hooks/useLead';

const DELETED_LEAD_ERROR = { status: 404, message: 'This lead was deleted.' };

/** Renders `children(lead)`, or a whole screen that says why the lead is not available. */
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
