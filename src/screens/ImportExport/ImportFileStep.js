import { OfflineBanner } from '../../components/OfflineBanner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { StackHeader } from '../../components/ui/StackHeader';
import { commonStyles } from '../../styles/common';

export function ImportFileStep({ isReading, errorMessage, onChoose }) {
  return (
    <ScrollScreen
      header={<StackHeader title="Import leads" />}
      footer={
        <Button
          variant="accent"
          icon="folder-open"
          label={isReading ? 'Reading your file…' : 'Choose a file'}
          isLoading={isReading}
          onPress={onChoose}
          style={commonStyles.fill}
        />
      }
    >
      {errorMessage ? (
        <ErrorBanner title="Nothing was imported." message={errorMessage} />
      ) : (
        <OfflineBanner />
      )}
      <EmptyState
        icon="cloud-upload"
        title="Bring your leads with you"
        message="Use an export from SalesRabbit, SPOTIO, Pipedrive or HubSpot, or your own spreadsheet."
      />
      <ListGroup>
        <ListRow
          icon="document-text"
          tone="blue"
          title="CSV or Excel"
          subtitle="Up to 10 MB and 50,000 rows"
        />
        <ListRow
          icon="git-merge"
          tone="purple"
          title="No duplicates"
          subtitle="A matching phone or address joins the lead you have"
        />
        <ListRow
          icon="notifications-off"
          tone="success"
          title="Nothing is sent"
          subtitle="No texts, emails or alerts, and your dashboard stays as it is"
        />
      </ListGroup>
    </ScrollScreen>
  );
}
