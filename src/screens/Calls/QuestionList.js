import { useFieldArray } from 'react-hook-form';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useConfirm } from '../../hooks/useConfirm';
import { useDisclosure } from '../../hooks/useDisclosure';
import { MAX_QUESTION_COUNT, NEW_QUESTION } from '../../lib/callAgentForm';
import { QuestionCard } from './QuestionCard';

export function QuestionList({ control }) {
  const questions = useFieldArray({ control, name: 'questions' });
  const menu = useDisclosure();
  const questionCount = questions.fields.length;

  function addQuestion() {
    questions.append(NEW_QUESTION, { focusName: `questions.${questionCount}.text` });
  }

  return (
    <>
      <SectionHeader title="Qualifying questions" />
      {questions.fields.map(({ id }, index) => (
        <QuestionCard
          key={id}
          control={control}
          index={index}
          onOpenMenu={() => menu.open(index)}
        />
      ))}
      {questionCount === 0 && (
        <AppText variant="secondary">With no questions, every caller is offered a visit.</AppText>
      )}
      {questionCount < MAX_QUESTION_COUNT && (
        <Button icon="add" label="Add question" onPress={addQuestion} />
      )}
      <QuestionMenu menu={menu} questions={questions} />
    </>
  );
}

/** `menu` is a useDisclosure result whose value is the question's index. */
function QuestionMenu({ menu, questions }) {
  const confirm = useConfirm();
  const index = menu.value;

  async function removeQuestion() {
    const isConfirmed = await confirm({
      title: `Remove question ${index + 1}?`,
      message: 'The agent stops asking it once you save.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) questions.remove(index);
  }

  function buildMoveAction(direction, targetIndex) {
    return (
      targetIndex in questions.fields && {
        label: `Move ${direction}`,
        icon: `arrow-${direction}`,
        onPress: () => questions.swap(index, targetIndex),
      }
    );
  }

  return (
    <ActionSheet
      visible={menu.visible}
      onClose={menu.close}
      title={`Question ${index + 1}`}
      actions={[
        buildMoveAction('up', index - 1),
        buildMoveAction('down', index + 1),
        {
          label: 'Remove question',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: removeQuestion,
        },
      ]}
    />
  );
}
