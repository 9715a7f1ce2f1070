import dayjs from 'dayjs';
import { FlatList, StyleSheet, View } from 'react-native';
import { getPageItems } from '../../api/baseApi';
import { useListMessagesInfiniteQuery } from '../../api/messagesApi';
import { AppText } from '../../components/ui/AppText';
import { ChatBubble } from '../../components/ui/ChatBubble';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { TextButton } from '../../components/ui/TextButton';
import { SPACING } from '../../constants/theme';
import { formatDay } from '../../lib/formatDate';
import { describeMessage } from '../../lib/messages';

export function MessageList({ leadId, onReuseText }) {
  const query = useListMessagesInfiniteQuery(leadId);
  const messages = getPageItems(query.currentData);

  function renderMessage({ item, index }) {
    const previousMessage = messages[index + 1];
    const startsDay = !previousMessage || !dayjs(previousMessage.at).isSame(item.at, 'day');
    return <MessageRow message={item} startsDay={startsDay} onReuseText={onReuseText} />;
  }

  function renderMessages() {
    if (messages.length === 0) {
      return (
        <EmptyState
          icon="chatbubbles"
          title="No messages yet"
          message="Texts go out from your team’s line, and replies show up here."
        />
      );
    }
    return (
      <FlatList
        inverted
        data={messages}
        renderItem={renderMessage}
        onEndReached={() => query.hasNextPage && query.fetchNextPage()}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.messages}
      />
    );
  }

  return (
    <View style={styles.container}>
      <QueryView query={query}>{renderMessages}</QueryView>
    </View>
  );
}

function MessageRow({ message, startsDay, onReuseText }) {
  const hasFailed = message.status === 'failed';

  return (
    <View>
      {startsDay && (
        <AppText variant="label" align="center" style={styles.day}>
          {formatDay(message.at)}
        </AppText>
      )}
      <ChatBubble
        text={message.subject ? `${message.subject}\n\n${message.body}` : message.body}
        isOutgoing={message.direction === 'out'}
        caption={describeMessage(message)}
        captionColor={hasFailed ? 'danger' : undefined}
      />
      {hasFailed && message.origin === 'member' && (
        <TextButton
          label="Try again"
          onPress={() => onReuseText(message.body)}
          style={styles.retry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingHorizontal: SPACING.lg },
  messages: { gap: SPACING.md, paddingVertical: SPACING.md },
  day: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  retry: { alignSelf: 'flex-end' },
});
