import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { CALL_OUTCOMES } from '../../constants/callOutcomes';
import { AnswerList } from './AnswerList';

const OUTCOME_DESCRIPTIONS = {
  qualified_booked: 'A real call would add the lead, book the visit and alert the rep.',
  qualified_no_slot: 'A real call would add the lead and a task to call them back.',
  unqualified: 'A real call would add the lead, with no visit and no texts.',
  abandoned: 'A real caller could leave a voicemail, and a rep would get a task.',
};

export function SimulationResult({ simulation: { outcome, answers } }) {
  const { label, icon, tone } = CALL_OUTCOMES[outcome];

  return (
    <ListGroup>
      <ListRow
        icon={icon}
        tone={tone}
        title={label}
        subtitle={OUTCOME_DESCRIPTIONS[outcome]}
        subtitleLineCount={0}
      />
      {answers.length > 0 && <AnswerList answers={answers} />}
    </ListGroup>
  );
}
