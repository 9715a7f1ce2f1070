import { useController } from 'react-hook-form';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useDisclosure } from '../../hooks/useDisclosure';
import { formatTimeZone } from '../../lib/timeZones';
import { TimeZoneSheet } from './TimeZoneSheet';

export function TimeZoneField({ control, name }) {
  const { field } = useController({ control, name });
  const sheet = useDisclosure();

  function selectTimeZone(timeZoneName) {
    field.onChange(timeZoneName);
    sheet.close();
  }

  return (
    <>
      <SectionHeader title="Time zone" />
      <ListGroup>
        <ListRow
          icon="globe-outline"
          title={formatTimeZone(field.value)}
          subtitle="For daily figures, texts and bookings"
          onPress={() => sheet.open()}
        />
      </ListGroup>
      {sheet.visible && (
        <TimeZoneSheet selectedName={field.value} onSelect={selectTimeZone} onClose={sheet.close} />
      )}
    </>
  );
}
