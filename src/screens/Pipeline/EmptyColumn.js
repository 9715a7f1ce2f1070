import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { EmptyState } from '../../components/ui/EmptyState';
import { STAGE, STAGE_TONES } from '../../constants/stages';

const MIN_PADDED_HEIGHT = 600;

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
  const { height } = useWindowDimensions();
  const { icon, message } = EMPTY_STATES[stage];

  const emptyStateProps =
    isBoardEmpty && stage === STAGE.KNOCKED
      ? {
          title: 'No deals yet',
          actionLabel: 'Log your first knock',
          onAction: () => navigation.navigate('KnockCapture'),
        }
      : { title: 'No deals here', icon, tone: STAGE_TONES[stage] };

  return (
    <Animated.View
      entering={FadeIn}
      style={{ paddingTop: Math.max(0, (height - MIN_PADDED_HEIGHT) / 4) }}
    >
      <EmptyState message={message} {...emptyStateProps} />
    </Animated.View>
  );
}
