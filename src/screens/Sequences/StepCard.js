import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { Divider } from '../../components/ui/Divider';
import { FormTextField } from '../../components/ui/FormTextField';
import { IconButton } from '../../components/ui/IconButton';
import { TextButton } from '../../components/ui/TextButton';
import { Touchable } from '../../components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { FIRST_NAME, REP_NAME } from '../../lib/messageTemplates';
import { commonStyles } from '../../styles/common';
import { StepHeading } from './StepHeading';
import { StepPreviewSheet } from './StepPreviewSheet';
import { TemplateText } from './TemplateText';
import { usePlaceholderInsertion } from './usePlaceholderInsertion';

export function StepCard({ form, index, isSelected, isEditing, onEdit, menu }) {
  const { control } = form;
  const name = `steps.${index}`;
  const step = useWatch({ control, name });
  const { errors } = useFormState({ control, name });
  const { getInputProps, insertAtCursor } = usePlaceholderInsertion(form, name, onEdit);
  const isEmail = step.channel === 'email';
  const isIncomplete = !step.body || (isEmail && !step.subject);
  const showsInputs = isEditing || isIncomplete || Boolean(errors.steps?.[index]);

  return (
    <Card style={commonStyles.stack}>
      <StepHeading step={step} index={index}>
        {menu}
      </StepHeading>
      {showsInputs && isEmail && (
        <FormTextField
          {...getInputProps('subject')}
          label={`Step ${index + 1} subject`}
          placeholder="Subject"
          isLabelHidden
          onNext={() => form.setFocus(`${name}.body`)}
        />
      )}
      {showsInputs ? (
        <FormTextField
          {...getInputProps('body')}
          label={`Step ${index + 1} message`}
          placeholder="Write your message"
          isLabelHidden
          multiline
          autoFocus={isEditing}
        />
      ) : (
        <Touchable
          accessibilityLabel={`Edit step ${index + 1}: ${step.body}`}
          onPress={onEdit}
          style={styles.template}
        >
          <TemplateText template={step.body} />
        </Touchable>
      )}
      {isSelected && !showsInputs && <Divider />}
      {isSelected && <StepToolbar step={step} onInsert={insertAtCursor} />}
    </Card>
  );
}

function StepToolbar({ step, onInsert }) {
  const preview = useDisclosure();
  const isNarrowScreen = useIsNarrowScreen();
  const previewProps = { label: 'Preview', onPress: () => preview.open() };

  return (
    <View style={commonStyles.wrap}>
      <Chip label="+ First name" onPress={() => onInsert(FIRST_NAME)} />
      <Chip label="+ Rep name" onPress={() => onInsert(REP_NAME)} />
      {isNarrowScreen ? (
        <IconButton
          {...previewProps}
          variant="plain"
          icon="eye-outline"
          style={styles.previewIcon}
        />
      ) : (
        <TextButton {...previewProps} style={styles.previewLink} />
      )}
      <StepPreviewSheet visible={preview.visible} onClose={preview.close} step={step} />
    </View>
  );
}

const styles = StyleSheet.create({
  template: { minHeight: MIN_TOUCH_SIZE },
  previewLink: { marginLeft: 'auto' },
  previewIcon: { marginLeft: 'auto', marginRight: -SPACING.sm },
});
