import { StyleSheet, View } from 'react-native';
import { ChatBubble } from '../../components/ui/ChatBubble';
import { SPACING } from '../../constants/theme';

const SPEAKER_NAMES = { agent: 'Agent', caller: 'Caller' };

export function Transcript({ turns, outgoingSpeaker = 'agent' }) {
  return (
    <View style={styles.transcript}>
      {turns.map(({ speaker, text }, index) => {
        const visibleText = text || '(Silence)';
        return (
          <ChatBubble
            key={index}
            accessible
            accessibilityLabel={`${SPEAKER_NAMES[speaker]}: ${visibleText}`}
            text={visibleText}
            isOutgoing={speaker === outgoingSpeaker}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  transcript: { gap: SPACING.sm },
});
