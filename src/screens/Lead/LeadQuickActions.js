import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { RADIUS, SPACING } from '../../constants/theme';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useTextLead } from '../../hooks/useTextLead';
import { useToast } from '../../hooks/useToast';
import { commonStyles } from '../../styles/common';
import { createThemedStyles } from '../../styles/createThemedStyles';

export function LeadQuickActions({ lead }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const showToast = useToast();
  const textLead = useTextLead(lead);
  const { openDialer, openDirections } = useExternalApps();
  const params = { leadId: lead.id };

  function reportMissingField(fieldName) {
    showToast({
      tone: 'neutral',
      message: `No ${fieldName} yet`,
      actionLabel: 'Add',
      onAction: () => navigation.navigate('LeadForm', params),
    });
  }

  const callLead = () => (lead.phone ? openDialer(lead.phone) : reportMissingField('phone number'));
  const showDirections = () =>
    lead.address ? openDirections(lead.address) : reportMissingField('address');

  return (
    <View style={styles.actions}>
      <QuickAction icon="call" label="Call" onPress={callLead} />
      <QuickAction icon="chatbubble" label="Text" onPress={textLead} />
      <QuickAction
        icon="calendar"
        label="Book"
        onPress={() => navigation.navigate('AppointmentForm', params)}
      />
      <QuickAction icon="navigate" label="Directions" onPress={showDirections} />
    </View>
  );
}

function QuickAction({ icon, label, onPress }) {
  const styles = useStyles();

  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      style={[commonStyles.center, styles.action]}
    >
      <Icon name={icon} color="primary" />
      <AppText variant="captionStrong" color="primary" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: {
    flex: 1,
    gap: 2,
    minHeight: 60,
    borderWidth: 1,
    borderColor: tones.primary.border,
    borderRadius: RADIUS.control,
    backgroundColor: tones.primary.fill,
  },
}));
