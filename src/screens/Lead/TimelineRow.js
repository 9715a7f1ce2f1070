import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { QueuedBadge } from '../../components/QueuedBadge';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Icon } from '../../components/ui/Icon';
import { IconCircle } from '../../components/ui/IconCircle';
import { TextButton } from '../../components/ui/TextButton';
import { Touchable } from '../../components/ui/Touchable';
import { SPACING } from '../../constants/theme';
import { describeTimelineEntry, formatAttribution } from '../../lib/timelineDescriptions';
import { commonStyles } from '../../styles/common';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { ApplyDetailsButton } from './ApplyDetailsButton';

const MAX_UNCOLLAPSED_LENGTH = 240;
const COLLAPSED_LINE_COUNT = 3;

function getEntryRoute({ type, callId, channel }, lead) {
  if (type === 'call') return { name: 'CallDetail', params: { callId } };
  const isText = type === 'message' && channel === 'sms';
  return isText ? { name: 'Conversation', params: { leadId: lead.id } } : undefined;
}

export function TimelineRow({ entry, lead, memberId, now, isLast }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { icon, tone, title, body } = describeTimelineEntry(entry, now);
  const route = getEntryRoute(entry, lead);
  const Row = route ? Touchable : View;

  return (
    <Row
      onPress={route && (() => navigation.navigate(route.name, route.params))}
      style={styles.row}
    >
      <View style={styles.iconColumn}>
        <IconCircle icon={icon} tone={tone} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[commonStyles.fill, !isLast && styles.spacedContent]}>
        <AppText variant="bodyStrong">{title}</AppText>
        {Boolean(body) && <EntryBody text={body} />}
        <AppText variant="secondary">{formatAttribution(entry, memberId, now)}</AppText>
        {entry.isPending && <QueuedBadge style={styles.attachment} />}
        {entry.superseded && (
          <Badge tone="warning" label="A newer change was kept" style={styles.attachment} />
        )}
        {entry.type === 'merge' && (
          <ApplyDetailsButton entry={entry} lead={lead} style={styles.attachment} />
        )}
      </View>
      {route && (
        <Icon name="chevron-forward" size={18} color="textSecondary" style={styles.attachment} />
      )}
    </Row>
  );
}

function EntryBody({ text }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(text.length <= MAX_UNCOLLAPSED_LENGTH);

  return (
    <>
      <AppText
        variant="secondary"
        color="text"
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
      >
        {text}
      </AppText>
      {!isExpanded && (
        <TextButton
          label="Read all"
          onPress={() => setIsExpanded(true)}
          style={styles.expandButton}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.md },
  iconColumn: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.border },
  spacedContent: { paddingBottom: SPACING.lg },
  attachment: { alignSelf: 'flex-start', marginTop: SPACING.sm },
  expandButton: { alignSelf: 'flex-start', marginVertical: -SPACING.sm },
}));
