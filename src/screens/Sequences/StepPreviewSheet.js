import { useSelector } from 'react-redux';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { ChatBubble } from '../../components/ui/ChatBubble';
import { Divider } from '../../components/ui/Divider';
import { Sheet } from '../../components/ui/Sheet';
import { formatCount } from '../../lib/formatNumber';
import { joinDetails } from '../../lib/formatText';
import { countSmsSegments, fillPlaceholders } from '../../lib/messageTemplates';
import { selectTeam } from '../../redux/sessionSlice';
import { commonStyles } from '../../styles/common';
import { useSampleNames } from './useSampleNames';

export function StepPreviewSheet({ visible, onClose, step }) {
  const team = useSelector(selectTeam);
  const names = useSampleNames();
  const Preview = step.channel === 'sms' ? TextPreview : EmailPreview;

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title="Preview"
      subtitle={`What a lead named ${names.firstName} would get.`}
    >
      <Preview step={step} names={names} team={team} />
    </Sheet>
  );
}

function TextPreview({ step, names, team }) {
  const text = `${fillPlaceholders(step.body, names)}\n${team.name}: Reply STOP to opt out.`;

  return (
    <>
      <ChatBubble
        isOutgoing
        text={text}
        caption={`Counts as ${formatCount(countSmsSegments(text), 'text')}`}
      />
      <AppText variant="secondary">
        The last line is added only to the first automatic text that a number gets.
      </AppText>
    </>
  );
}

function EmailPreview({ step, names, team }) {
  return (
    <Card style={commonStyles.stack}>
      <AppText variant="secondary">
        From {names.repName} at {team.name}
      </AppText>
      <AppText variant="heading">{fillPlaceholders(step.subject, names)}</AppText>
      <AppText>{fillPlaceholders(step.body, names)}</AppText>
      <Divider />
      <AppText variant="caption">
        {joinDetails([team.name, team.postalAddress, 'Unsubscribe'])}
      </AppText>
    </Card>
  );
}
