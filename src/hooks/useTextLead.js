import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { describeTextRestriction } from '../lib/sequences';
import { selectCapabilities } from '../redux/sessionSlice';
import { useExternalApps } from './useExternalApps';
import { useToast } from './useToast';

/** Returns a handler that opens the conversation, or the phone's own app without a gateway. */
export function useTextLead(lead) {
  const navigation = useNavigation();
  const showToast = useToast();
  const { openMessages } = useExternalApps();
  const { telephonyConnected } = useSelector(selectCapabilities);

  return function textLead() {
    const restriction = describeTextRestriction(lead);
    if (telephonyConnected) {
      navigation.navigate('Conversation', { leadId: lead.id });
    } else if (restriction) {
      showToast({ message: restriction, tone: 'neutral' });
    } else {
      openMessages(lead.phone);
    }
  };
}
