import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SendButton } from '../../components/SendButton';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { TextField } from '../../components/ui/TextField';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { countSmsSegments, MAX_BODY_LENGTHS } from '../../lib/messageTemplates';
import { describeTextRestriction } from '../../lib/sequences';
import { selectIsOnline } from '../../redux/connectionSlice';
import { commonStyles } from '../../styles/common';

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
          isLabelHidden
          multiline
          maxLength={MAX_BODY_LENGTHS.sms}
          value={draft.text}
          onChangeText={draft.changeText}
          inputStyle={styles.input}
          style={commonStyles.fill}
        />
        <SendButton
          disabled={!draft.canSend}
          isSending={draft.isSending}
          onPress={draft.sendText}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, gap: SPACING.xs },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: { minHeight: MIN_TOUCH_SIZE, maxHeight: 120 },
});
