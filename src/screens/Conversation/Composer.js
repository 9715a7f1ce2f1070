import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Icon } from '../../components/ui/Icon';
import { TextField } from '../../components/ui/TextField';
import { Touchable } from '../../components/ui/Touchable';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { countSmsSegments, MAX_BODY_LENGTHS } from '../../lib/messageTemplates';
import { describeTextRestriction } from '../../lib/sequences';
import { selectIsOnline } from '../../redux/connectionSlice';
import { commonStyles } from '../../styles/common';
import { createThemedStyles } from '../../styles/createThemedStyles';

export function Composer({ lead, draft }) {
  const navigation = useNavigation();
  const restriction = describeTextRestriction(lead);

  if (!restriction) {
    return <DraftEditor draft={draft} />;
  }
  return (
    <Banner
      icon="ban"
      message={restriction}
      onPress={
        lead.optedOutSms ? undefined : () => navigation.navigate('LeadForm', { leadId: lead.id })
      }
      style={commonStyles.fill}
    />
  );
}

function DraftEditor({ draft }) {
  const styles = useStyles();
  const isOnline = useSelector(selectIsOnline);
  const segmentCount = countSmsSegments(draft.text);

  return (
    <View style={styles.editor}>
      {!isOnline && (
        <AppText variant="caption">You’re offline. Texts only go out with a connection.</AppText>
      )}
      {segmentCount > 1 && <AppText variant="caption">Counts as {segmentCount} texts</AppText>}
      <View style={styles.inputRow}>
        <TextField
          label="Text message"
          placeholder="Text message"
          isLabelHidden
          multiline
          maxLength={MAX_BODY_LENGTHS.sms}
          value={draft.text}
          onChangeText={draft.changeText}
          inputStyle={styles.input}
          style={commonStyles.fill}
        />
        <SendButton draft={draft} />
      </View>
    </View>
  );
}

function SendButton({ draft }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      accessibilityLabel="Send"
      disabled={!draft.canSend}
      onPress={draft.sendText}
      style={styles.sendButton}
    >
      {draft.isSending ? (
        <ActivityIndicator color={colors.onAccent} />
      ) : (
        <Icon name="arrow-up" size={24} color="onAccent" />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  editor: { flex: 1, gap: SPACING.xs },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: { minHeight: MIN_TOUCH_SIZE, maxHeight: 120 },
  sendButton: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
