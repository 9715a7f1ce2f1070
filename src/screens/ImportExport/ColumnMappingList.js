import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Sheet } from '../../components/ui/Sheet';
import { IMPORT_FIELD_LABELS } from '../../constants/importFields';
import { useDisclosure } from '../../hooks/useDisclosure';
import { findMappedField, remapColumn } from '../../lib/importRows';

const FIELD_OPTIONS = Object.entries(IMPORT_FIELD_LABELS).map(([value, label]) => ({
  value,
  label,
}));

export function ColumnMappingList({ preview: { columns, rows }, columnMapping, onChange }) {
  const fieldSheet = useDisclosure();
  const editedIndex = fieldSheet.value;

  function selectField(field) {
    onChange(remapColumn(columnMapping, editedIndex, field));
    fieldSheet.close();
  }

  return (
    <>
      <SectionHeader title="Columns" />
      <ListGroup>
        {columns.map((column, index) => (
          <ColumnRow
            key={index}
            column={column}
            sample={rows.find((cells) => cells[index])?.[index]}
            field={findMappedField(columnMapping, index)}
            onPress={() => fieldSheet.open(index)}
          />
        ))}
      </ListGroup>
      <Sheet
        visible={fieldSheet.visible}
        title={columns[editedIndex]}
        subtitle="What does this column hold?"
        onClose={fieldSheet.close}
      >
        <ChipGroup
          options={FIELD_OPTIONS}
          value={findMappedField(columnMapping, editedIndex)}
          onChange={selectField}
        />
        <Button variant="outline" label="Skip this column" onPress={() => selectField(null)} />
      </Sheet>
    </>
  );
}

function ColumnRow({ column, sample = 'Empty', field, onPress }) {
  const fieldLabel = IMPORT_FIELD_LABELS[field] ?? 'Skipped';
  return (
    <ListRow
      title={column}
      subtitle={sample}
      subtitleLineCount={1}
      trailing={
        <Badge
          label={fieldLabel}
          tone={field ? 'success' : 'neutral'}
          icon={field && 'checkmark'}
        />
      }
      hasChevron
      accessibilityLabel={`Column ${column}: ${fieldLabel}`}
      onPress={onPress}
    />
  );
}
