import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldArrayItemMenu } from '../../components/FieldArrayItemMenu';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { FormTextField } from '../../components/ui/FormTextField';
import { DECIMAL_INPUT_PROPS } from '../../constants/inputProps';
import { CONTROL_HEIGHT, SPACING } from '../../constants/theme';
import { isNumericRequirement, REQUIREMENT_OPTIONS } from '../../lib/callAgentForm';
import { commonStyles } from '../../styles/common';

/** @param props.questions The result of `useFieldArray` for the form's questions. */
export function QuestionCard({ control, questions, index }) {
  const name = `questions.${index}`;
  const title = `Question ${index + 1}`;
  const text = useWatch({ control, name: `${name}.text` });
  const { field: requirement } = useController({ control, name: `${name}.requirement` });

  return (
    <Card style={commonStyles.stack}>
      <View style={commonStyles.rowBetween}>
        <AppText variant="bodyStrong">{title}</AppText>
        <FieldArrayItemMenu
          fieldArray={questions}
          index={index}
          itemName="question"
          isEmpty={!text}
        />
      </View>
      <FormTextField
        control={control}
        name={`${name}.text`}
        label={title}
        placeholder="What should the agent ask?"
        isLabelHidden
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        inputStyle={styles.questionInput}
      />
      <AppText variant="label">Answer that qualifies</AppText>
      <ChipGroup
        options={REQUIREMENT_OPTIONS}
        value={requirement.value}
        onChange={requirement.onChange}
        style={styles.requirements}
      />
      {isNumericRequirement(requirement.value) && (
        <FormTextField
          control={control}
          name={`${name}.threshold`}
          label={`${title} number`}
          placeholder="Number"
          isLabelHidden
          trailing={
            <AppText variant="secondary">
              {requirement.value === '>=' ? 'or more' : 'or less'}
            </AppText>
          }
          {...DECIMAL_INPUT_PROPS}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  requirements: { columnGap: SPACING.xs },
  questionInput: { minHeight: CONTROL_HEIGHT },
});
