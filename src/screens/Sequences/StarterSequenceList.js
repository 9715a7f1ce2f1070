import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { SEQUENCE_KINDS } from '../../constants/sequences';
import { STARTER_SEQUENCES } from '../../constants/starterSequences';

/** Offers the starter sequences that the team has not saved yet. */
export function StarterSequenceList({ savedSequences, onSelect }) {
  const savedNames = new Set(savedSequences.map((sequence) => sequence.name));
  const starters = Object.entries(STARTER_SEQUENCES).filter(
    ([, { name }]) => !savedNames.has(name),
  );
  if (starters.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title="Start from a template" />
      <ListGroup>
        {starters.map(([starterKey, { kind, name, description }]) => (
          <ListRow
            key={starterKey}
            icon={SEQUENCE_KINDS[kind].icon}
            tone={SEQUENCE_KINDS[kind].tone}
            title={name}
            subtitle={description}
            onPress={() => onSelect(starterKey)}
          />
        ))}
      </ListGroup>
    </>
  );
}
