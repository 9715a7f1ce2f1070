import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useCsvExport } from '../../hooks/useCsvExport';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTheme } from '../../hooks/useTheme';
import { PERIOD_OPTIONS } from '../../lib/dashboardMetrics';

const SCOPE_OPTIONS = [
  { value: 'team', label: 'Whole team' },
  { value: 'own', label: 'Only mine' },
];

export function ExportSection({ canExportTeam }) {
  const { colors } = useTheme();
  const [selectedScope, setSelectedScope] = useState('team');
  const { exportCsv, activeExportName, isExporting } = useCsvExport();
  const periodSheet = useDisclosure();
  const scope = canExportTeam ? selectedScope : 'own';

  function getRowProps(exportName) {
    const trailing =
      exportName === activeExportName ? (
        <ActivityIndicator accessibilityLabel="Exporting" color={colors.primary} />
      ) : (
        <Icon name="share-outline" color="primary" />
      );
    return { trailing, disabled: isExporting, onPress: () => exportCsv(exportName, { scope }) };
  }

  return (
    <>
      <SectionHeader title="Export as CSV" />
      {canExportTeam && (
        <SegmentedControl options={SCOPE_OPTIONS} value={scope} onChange={setSelectedScope} />
      )}
      <ListGroup>
        <ListRow
          {...getRowProps('leads')}
          icon="people"
          tone="amber"
          title="Leads"
          subtitle="Contacts, stages, values and opt-outs"
        />
        <ListRow
          {...getRowProps('knocks')}
          icon="home"
          tone="blue"
          title="Knocks"
          subtitle="Every door, with its result and time"
        />
        <ListRow
          {...getRowProps('commission')}
          icon="cash"
          tone="success"
          title="Commission statement"
          subtitle="One line for each signed deal"
          onPress={() => periodSheet.open()}
        />
      </ListGroup>
      <AppText variant="secondary" align="center">
        Opens in Excel, Numbers and Google Sheets.
      </AppText>
      <ActionSheet
        visible={periodSheet.visible}
        title="Commission statement"
        subtitle="Choose the period to export."
        actions={PERIOD_OPTIONS.map(({ value: period, label }) => ({
          label,
          icon: 'calendar',
          onPress: () => exportCsv('commission', { scope, period }),
        }))}
        onClose={periodSheet.close}
      />
    </>
  );
}
