import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useListSequencesQuery } from '../api/sequencesApi';
import { SEQUENCE_KINDS } from '../constants/sequences';
import { countSkippedSteps, describeSequence } from '../lib/sequences';
import { selectIsManager } from '../redux/sessionSlice';
import { Badge } from './ui/Badge';
import { EmptyState } from './ui/EmptyState';
import { ListRow } from './ui/ListRow';
import { QueryView } from './ui/QueryView';
import { Sheet } from './ui/Sheet';

export function SequencePickerSheet({ visible, ...listProps }) {
  return (
    <Sheet
      visible={visible}
      onClose={listProps.onClose}
      title="Choose a sequence"
      subtitle="It stops by itself when they reply."
    >
      <SequenceOptions {...listProps} />
    </Sheet>
  );
}

function SequenceOptions({ lead, activeSequenceId, onSelect, onClose }) {
  const query = useListSequencesQuery();

  function selectSequence(sequence) {
    onClose();
    onSelect(sequence);
  }

  function renderOptions({ items }) {
    const sequences = items.filter((sequence) => sequence.active);
    if (sequences.length === 0) {
      return <NoSequences onClose={onClose} />;
    }
    return (
      <View>
        {sequences.map((sequence) => (
          <SequenceOption
            key={sequence.id}
            sequence={sequence}
            lead={lead}
            isRunning={sequence.id === activeSequenceId}
            onPress={() => selectSequence(sequence)}
          />
        ))}
      </View>
    );
  }

  return <QueryView query={query}>{renderOptions}</QueryView>;
}

function SequenceOption({ sequence, lead, isRunning, onPress }) {
  const { icon, tone } = SEQUENCE_KINDS[sequence.kind];
  const skippedCount = countSkippedSteps(sequence, lead);
  const skippedNote = skippedCount > 0 ? `, ${skippedCount} can’t reach this lead` : '';

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={sequence.name}
      subtitle={describeSequence(sequence) + skippedNote}
      trailing={isRunning ? <Badge label="Running" tone="success" /> : undefined}
      onPress={isRunning ? undefined : onPress}
    />
  );
}

function NoSequences({ onClose }) {
  const navigation = useNavigation();
  const isManager = useSelector(selectIsManager);

  function openSequences() {
    onClose();
    navigation.navigate('Sequences');
  }

  return (
    <EmptyState
      isCompact
      icon="paper-plane"
      title="No active sequences"
      message={isManager ? 'Set one up from a template.' : 'Ask your manager to set one up.'}
      actionLabel={isManager ? 'Set up sequences' : undefined}
      onAction={isManager ? openSequences : undefined}
    />
  );
}
