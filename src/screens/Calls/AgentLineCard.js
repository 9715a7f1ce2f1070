import { useController } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { useListLineNumbersQuery } from '../../api/callsApi';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { Banner } from '../../components/ui/Banner';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useDisclosure } from '../../hooks/useDisclosure';
import { formatPhone } from '../../lib/phone';
import { selectCapabilities } from '../../redux/sessionSlice';

/** The switch and the line number. The agent cannot be on without a line. */
export function AgentLineCard({ control }) {
  const sheet = useDisclosure();
  const query = useListLineNumbersQuery();
  const { field: enabled } = useController({ control, name: 'enabled' });
  const { field: line, fieldState: lineState } = useController({ control, name: 'lineNumber' });
  const lineNumbers = query.data ?? [];

  function changeEnabled(isEnabled) {
    enabled.onChange(isEnabled);
    line.onChange(line.value ?? lineNumbers[0]);
  }

  const missingLineLabel = lineNumbers.length > 0 ? 'Choose a number' : 'No number yet';

  return (
    <>
      <LineNotice query={query} />
      {lineState.error && <ErrorBanner message={lineState.error.message} />}
      <ListGroup>
        <SwitchRow
          icon="headset"
          tone={enabled.value ? 'success' : 'neutral'}
          title="Answer calls"
          subtitle={enabled.value ? 'Qualifies and books, day or night' : 'Calls go to voicemail'}
          value={enabled.value}
          disabled={!line.value && lineNumbers.length === 0}
          onValueChange={changeEnabled}
        />
        <ListRow
          icon="call"
          title={line.value ? formatPhone(line.value) : missingLineLabel}
          subtitle="Your business line"
          onPress={lineNumbers.length > 0 ? () => sheet.open() : undefined}
        />
      </ListGroup>
      <ActionSheet
        visible={sheet.visible}
        onClose={sheet.close}
        title="Business line"
        subtitle="Homeowners call it, and your texts come from it."
        actions={lineNumbers.map((lineNumber) => ({
          label: formatPhone(lineNumber),
          icon: 'call',
          isSelected: lineNumber === line.value,
          onPress: () => line.onChange(lineNumber),
        }))}
      />
    </>
  );
}

function LineNotice({ query }) {
  const { telephonyConnected } = useSelector(selectCapabilities);

  if (query.error) {
    return (
      <Banner
        icon="cloud-offline-outline"
        message="Couldn’t load your phone numbers."
        actionLabel="Retry"
        onAction={query.refetch}
      />
    );
  }
  if (query.data?.length !== 0) {
    return null;
  }
  return (
    <Banner
      icon="call-outline"
      title={telephonyConnected ? 'Your team has no number yet.' : 'Phone service isn’t connected.'}
      message="Ask whoever runs your Sunporch server. You can write and test your agent now."
    />
  );
}
