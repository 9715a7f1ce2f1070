import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { ListGroup } from '../../components/ui/ListGroup';
import { PagedList } from '../../components/ui/PagedList';
import { ProgressRing } from '../../components/ui/ProgressRing';
import { Screen } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { StackHeader } from '../../components/ui/StackHeader';
import { SummaryCard } from '../../components/ui/SummaryCard';
import { SummaryFigure } from '../../components/ui/SummaryFigure';
import { SPACING } from '../../constants/theme';
import { useConfirm } from '../../hooks/useConfirm';
import { formatCount, formatNumber } from '../../lib/formatNumber';
import { commonStyles } from '../../styles/common';
import { RejectedRow } from './RejectedRow';

const STOP_CONFIRMATION = {
  title: 'Stop importing?',
  message: 'The leads imported so far stay. Import the same file later to add the rest.',
  confirmLabel: 'Stop',
  cancelLabel: 'Keep going',
  isDestructive: true,
};

export function ImportProgressStep({ file, run, isFinished, onResume }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(!isFinished, async ({ data }) => {
    if (await confirm(STOP_CONFIRMATION)) navigation.dispatch(data.action);
  });

  function getButtonProps() {
    if (run.error) return { variant: 'accent', label: 'Resume', onPress: onResume };
    if (!isFinished) {
      return { variant: 'outline', label: 'Stop import', onPress: () => navigation.goBack() };
    }
    const pipelineParams = { screen: 'Pipeline', params: { scope: 'team' } };
    return {
      variant: 'accent',
      label: 'View pipeline',
      onPress: () => navigation.popTo('Tabs', pipelineParams),
    };
  }

  return (
    <Screen
      header={<StackHeader title={formatTitle(run, isFinished)} subtitle={file.name} />}
      footer={<Button {...getButtonProps()} style={commonStyles.fill} />}
    >
      <PagedList
        items={run.rejectedRows}
        keyExtractor={(row) => String(row.rowNumber)}
        refreshControl={undefined}
        renderItem={({ item }) => (
          <ListGroup>
            <RejectedRow {...item} />
          </ListGroup>
        )}
        header={
          <>
            <ImportSummaryCard run={run} rowCount={file.preview.rows.length} />
            <ImportStatusBanner run={run} isFinished={isFinished} />
            {run.rejectedRows.length > 0 && <SectionHeader title="Rejected rows" />}
          </>
        }
      />
    </Screen>
  );
}

function formatTitle(run, isFinished) {
  if (run.error) return 'Import paused';
  return isFinished ? 'Import finished' : 'Importing';
}

function ImportSummaryCard({ run, rowCount }) {
  const { processedCount, importedCount, mergedCount, rejectedRows } = run;
  const percentage = Math.floor((100 * processedCount) / rowCount);
  return (
    <SummaryCard
      accessible
      accessibilityLabel={`${percentage}% done. ${importedCount} imported, ${mergedCount} merged, ${rejectedRows.length} rejected`}
    >
      <View style={commonStyles.rowBetween}>
        <View style={commonStyles.fill}>
          <AppText variant="figure" color="onSummary" numberOfLines={1} adjustsFontSizeToFit>
            {formatNumber(processedCount)}
          </AppText>
          <AppText color="onSummarySecondary">of {formatCount(rowCount, 'row')}</AppText>
        </View>
        <ProgressRing progress={percentage / 100} value={`${percentage}%`} caption="done" />
      </View>
      <View style={[commonStyles.wrap, styles.figures]}>
        <SummaryFigure label="Imported" value={formatNumber(importedCount)} />
        <SummaryFigure label="Merged" value={formatNumber(mergedCount)} />
        <SummaryFigure label="Rejected" value={formatNumber(rejectedRows.length)} />
      </View>
    </SummaryCard>
  );
}

function ImportStatusBanner({ run, isFinished }) {
  if (run.error) {
    const cause = run.error.status ? run.error.message : 'The connection dropped.';
    return <ErrorBanner message={`${cause} The rows so far are saved.`} />;
  }
  if (!isFinished) {
    const message = 'Keep Sunporch open. Your team can keep knocking.';
    return <Banner tone="primary" icon="hourglass-outline" message={message} />;
  }
  if (run.rejectedRows.length > 0) {
    const message = 'Fix the rows below and import the file again. Nothing is added twice.';
    return <Banner icon="information-circle-outline" message={message} />;
  }
  return <Banner tone="success" icon="checkmark-circle" message="Every row is in your pipeline." />;
}

const styles = StyleSheet.create({
  figures: { columnGap: SPACING.xxl, marginTop: SPACING.sm },
});
