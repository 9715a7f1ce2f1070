import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../components/ui/EmptyState';
import { STAGE, STAGE_TONES } from '../../constants/stages';

const EMPTY_STATES = {
  [STAGE.KNOCKED]: { icon: 'home', message: 'Everyone who answers the door shows up here.' },
  [STAGE.INTERESTED]: {
    icon: 'sunny',
    message: 'Hold a card and drag it here when they want to hear more.',
  },
  [STAGE.APPOINTMENT_SET]: {
    icon: 'calendar',
    message: 'Book an appointment and the deal moves here.',
  },
  [STAGE.PROPOSAL_SENT]: {
    icon: 'document-text',
    message: 'Drag a deal here once they have your numbers.',
  },
  [STAGE.SIGNED]: { icon: 'ribbon', message: 'Drag a deal here to count its commission.' },
  [STAGE.PERMITTING]: {
    icon: 'clipboard',
    message: 'Drag a signed deal here while it waits on permits.',
  },
  [STAGE.INSTALLED]: { icon: 'flash', message: 'Drag a deal here when the panels are up.' },
  [STAGE.LOST]: { icon: 'flag', message: 'Deals you mark lost are kept here, with the reason.' },
};

export function EmptyColumn({ stage, isBoardEmpty }) {
  const navigation = useNavigation();
  const { icon, message } = EMPTY_STATES[stage];

  if (isBoardEmpty && stage === STAGE.KNOCKED) {
    return (
      <EmptyState
        title="No deals yet"
        message={message}
        actionLabel="Log your first knock"
        onAction={() => navigation.navigate('KnockCapture')}
      />
    );
  }
  return (
    <EmptyState
      isCompact
      icon={icon}
      tone={STAGE_TONES[stage]}
      title="No deals here"
      message={message}
    />
  );
}
