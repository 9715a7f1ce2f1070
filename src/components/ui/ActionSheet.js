import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** A menu that closes when an action is chosen. Falsy entries of `actions` are skipped. */
export function ActionSheet({ actions, onClose, ...sheetProps }) {
  function selectAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <View>
        {actions.filter(Boolean).map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.tone}
            isDestructive={action.isDestructive}
            isSelected={action.isSelected}
            hasChevron={false}
            onPress={() => selectAction(action)}
            contentStyle={styles.row}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
});
