import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { AppText } from './AppText';

export function ChatBubble({ text, isOutgoing = false, caption, captionColor, ...viewProps }) {
  const styles = useStyles();

  return (
    <View style={[styles.message, isOutgoing && styles.outgoingMessage]} {...viewProps}>
      <View style={[styles.bubble, isOutgoing ? styles.outgoingBubble : styles.incomingBubble]}>
        <AppText selectable>{text}</AppText>
      </View>
      {Boolean(caption) && (
        <AppText variant="caption" color={captionColor} style={styles.caption}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  message: { alignItems: 'flex-start', gap: SPACING.xs },
  outgoingMessage: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.listCard,
  },
  incomingBubble: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  outgoingBubble: { backgroundColor: tones.primary.fill },
  caption: { paddingHorizontal: SPACING.xs },
}));
