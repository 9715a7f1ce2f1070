import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { SPACING } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { summarizeMutation } from '../../lib/mutationSummary';
import { removeMutations, retryMutation } from '../../redux/outboxThunks';
import { commonStyles } from '../../styles/common';
import { WriteSummaryRow } from './WriteSummaryRow';

export function UnsavedWriteCard({ mutation }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const runAction = useAction();

  async function discardMutation() {
    const isConfirmed = await confirm({
      title: 'Discard this change?',
      message: 'What you typed will be removed from this phone. You can’t undo this.',
      confirmLabel: 'Discard change',
      isDestructive: true,
    });
    if (isConfirmed) await runAction(() => dispatch(removeMutations([mutation])));
  }

  return (
    <Card style={styles.card}>
      <View>
        <WriteSummaryRow mutation={mutation} />
        <Banner tone="danger" icon="alert-circle-outline" message={mutation.errorMessage} />
      </View>
      {summarizeMutation(mutation).fields.map(({ label, text }) => (
        <View key={label} style={styles.field}>
          <AppText variant="secondary" style={styles.fieldLabel}>
            {label}
          </AppText>
          <AppText selectable style={commonStyles.fill}>
            {text}
          </AppText>
        </View>
      ))}
      <View style={[commonStyles.row, styles.actions]}>
        <Button
          label="Discard"
          variant="outline"
          isCompact
          onPress={discardMutation}
          style={commonStyles.fill}
        />
        {mutation.status === 'failed' && (
          <Button
            label="Retry"
            icon="refresh"
            isCompact
            onPress={() => dispatch(retryMutation(mutation))}
            style={commonStyles.fill}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.xs },
  field: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  fieldLabel: { width: '26%' },
  actions: { marginTop: SPACING.xs },
});
