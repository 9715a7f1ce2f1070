import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import { useConfirm } from '../hooks/useConfirm';
import { useDisclosure } from '../hooks/useDisclosure';
import { capitalizeText } from '../lib/formatText';
import { ActionSheet } from './ui/ActionSheet';
import { IconButton } from './ui/IconButton';

/**
 * Moves or removes the item at `index` of `fieldArray`, a result of `useFieldArray`. `itemName` is
 * its lower-case noun. Removal asks for confirmation unless `isEmpty`.
 */
export function FieldArrayItemMenu({
  fieldArray,
  index,
  itemName,
  isEmpty,
  isRemovable = true,
  extraActions = [],
}) {
  const sheet = useDisclosure();
  const confirm = useConfirm();
  const title = `${capitalizeText(itemName)} ${index + 1}`;

  async function removeItem() {
    const confirmation = {
      title: `Remove ${itemName} ${index + 1}?`,
      message: 'What you wrote in it will be lost.',
      confirmLabel: 'Remove',
      isDestructive: true,
    };
    if (isEmpty || (await confirm(confirmation))) fieldArray.remove(index);
  }

  const actions = [
    ...extraActions,
    index > 0 && {
      label: 'Move up',
      icon: 'arrow-up',
      onPress: () => fieldArray.swap(index, index - 1),
    },
    index < fieldArray.fields.length - 1 && {
      label: 'Move down',
      icon: 'arrow-down',
      onPress: () => fieldArray.swap(index, index + 1),
    },
    isRemovable && {
      label: `Remove ${itemName}`,
      icon: 'trash',
      isDestructive: true,
      onPress: removeItem,
    },
  ];

  return (
    <>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={`${title} options`}
        onPress={() => sheet.open()}
        style={styles.button}
      />
      <ActionSheet visible={sheet.visible} onClose={sheet.close} title={title} actions={actions} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -SPACING.sm, marginVertical: -SPACING.md },
});
