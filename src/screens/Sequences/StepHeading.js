import { CHANNELS } from '../../constants/sequences';
import { formatCount } from '../../lib/formatNumber';
import { joinDetails } from '../../lib/formatText';
import { countSmsSegments, fillPlaceholders } from '../../lib/messageTemplates';
import { CardHeading } from './CardHeading';
import { useSampleNames } from './useSampleNames';

function describeSmsLength(text) {
  return joinDetails([
    formatCount(countSmsSegments(text), 'text'),
    formatCount(text.length, 'character'),
  ]);
}

export function StepHeading({ step, index, children }) {
  const sampleNames = useSampleNames();
  const { icon, tone, label } = CHANNELS[step.channel];
  const subtitle =
    step.channel === 'sms'
      ? describeSmsLength(fillPlaceholders(step.body, sampleNames))
      : step.subject || 'No subject yet';

  return (
    <CardHeading icon={icon} tone={tone} title={`Step ${index + 1} · ${label}`} subtitle={subtitle}>
      {children}
    </CardHeading>
  );
}
