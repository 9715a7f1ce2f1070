import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { SPACING } from '../../constants/theme';
import { getFractionOfMaximum } from '../../lib/barChartLayout';
import { buildFunnelSteps } from '../../lib/dashboardMetrics';
import { formatNumber } from '../../lib/formatNumber';
import { BarRow } from './BarRow';

export function FunnelCard({ dashboard }) {
  const steps = buildFunnelSteps(dashboard);
  const counts = steps.map((step) => step.count);

  return (
    <Card>
      <AppText variant="bodyStrong" role="heading" style={styles.title}>
        From knock to signed
      </AppText>
      {steps.map((step) => (
        <BarRow
          key={step.key}
          label={step.label}
          detail={step.comparison}
          value={formatNumber(step.count)}
          progress={getFractionOfMaximum(step.count, counts)}
          tone={step.tone}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: SPACING.xs },
});
