import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { FormTextField } from '../../components/ui/FormTextField';
import { IconButton } from '../../components/ui/IconButton';
import { DECIMAL_INPUT_PROPS } from '../../constants/inputProps';
import { CONTROL_HEIGHT, SPACING } from '../../constants/theme';
import { isNumericRequirement, REQUIREMENT_OPTIONS } from '../../lib/callAgentForm';
import { commonStyles } from '../../styles/common';

export function QuestionCard({ control, index, onOpenMenu }) {
  const name = `questions.${index}`;
  const title = `Question ${index + 1}`;
  const { field: requirement } = useController({ control, name: `${name}.requirement` });

  return (
    <Card style={commonStyles.stack}>
      <View style={commonStyles.rowBetween}>
        <AppText variant="bodyStrong">{title}</AppText>
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          label={`${title} options`}
          onPress={onOpenMenu}
          style={styles.menuButton}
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
  menuButton: { marginRight: -SPACING.sm, marginVertical: -SPACING.md },
  requirements: { columnGap: SPACING.xs },
  questionInput: { minHeight: CONTROL_HEIGHT },
});
