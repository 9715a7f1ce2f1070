import { useFieldArray } from 'react-hook-form';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { MAX_QUESTION_COUNT, NEW_QUESTION } from '../../lib/callAgentForm';
import { QuestionCard } from './QuestionCard';

export function QuestionList({ control }) {
  const questions = useFieldArray({ control, name: 'questions' });
  const questionCount = questions.fields.length;

  function addQuestion() {
    questions.append(NEW_QUESTION, { focusName: `questions.${questionCount}.text` });
  }

  return (
    <>
      <SectionHeader title="Qualifying questions" />
      {questions.fields.map(({ id }, index) => (
        <QuestionCard key={id} control={control} index={index} questions={questions} />
      ))}
      {questionCount === 0 && (
        <AppText variant="secondary">With no questions, every caller is offered a visit.</AppText>
      )}
      {questionCount < MAX_QUESTION_COUNT && (
        <Button icon="add" label="Add question" onPress={addQuestion} />
      )}
    </>
  );
}
