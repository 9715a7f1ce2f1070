import { useNavigation } from '@react-navigation/native';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { SectionHeader } from '../../components/ui/SectionHeader';

export function BookingRules() {
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title="When a caller qualifies" />
      <ListGroup>
        <ListRow
          icon="people"
          tone="teal"
          title="Your team takes turns"
          subtitle="A known caller goes to their rep. A new one goes to whoever has waited longest."
          subtitleLineCount={0}
        />
        <ListRow
          icon="calendar"
          tone="purple"
          title="Booked in working hours"
          subtitle="Free times only, from 2 hours to 14 days ahead. Everyone sets their own hours."
          subtitleLineCount={0}
          onPress={() => navigation.navigate('WorkingHours')}
        />
      </ListGroup>
    </>
  );
}
