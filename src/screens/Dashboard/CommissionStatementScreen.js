import { getPageItems } from '../../api/baseApi';
import { useListCommissionLinesInfiniteQuery } from '../../api/dashboardApi';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { useCsvExport } from '../../hooks/useCsvExport';
import { SCOPE_LABELS } from '../../lib/dashboardMetrics';
import { CommissionLineCard } from './CommissionLineCard';
import { StatementSummary } from './StatementSummary';

export function CommissionStatementScreen({ navigation, route }) {
  const { period, scope } = route.params;
  const query = useListCommissionLinesInfiniteQuery({ period, scope });
  const { exportCsv, isExporting } = useCsvExport();
  const statement = query.currentData?.pages[0];
  const lines = getPageItems(query.currentData);

  return (
    <Screen
      header={
        <StackHeader title="Commission" subtitle={SCOPE_LABELS[scope]}>
          {lines.length > 0 && (
            <IconButton
              icon="share-outline"
              label="Export statement"
              disabled={isExporting}
              onPress={() => exportCsv('commission', { period, scope })}
            />
          )}
        </StackHeader>
      }
    >
      <PagedList
        query={query}
        items={lines}
        keyExtractor={(line) => line.leadId}
        renderItem={({ item }) => (
          <CommissionLineCard line={item} isMemberShown={scope === 'team'} />
        )}
        header={statement && <StatementSummary statement={statement} />}
        emptyState={
          <EmptyState
            icon="ribbon"
            title="No signed deals yet"
            message="Each deal that reaches Signed in this period gets a line here."
            actionLabel="Open pipeline"
            onAction={() => navigation.popTo('Tabs', { screen: 'Pipeline', params: { scope } })}
          />
        }
      />
    </Screen>
  );
}
