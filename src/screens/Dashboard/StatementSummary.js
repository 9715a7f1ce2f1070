import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { SummaryCard } from '../../components/ui/SummaryCard';
import { SummaryFigure } from '../../components/ui/SummaryFigure';
import { SPACING } from '../../constants/theme';
import { formatDateRange } from '../../lib/calendarDates';
import { formatCurrency, formatExactCurrency, formatNumber } from '../../lib/formatNumber';
import { FittedFigure } from './FittedFigure';

export function StatementSummary({ statement }) {
  return (
    <SummaryCard>
      <AppText variant="label" color="onSummarySecondary">
        {formatDateRange(statement.firstDate, statement.lastDate)}
      </AppText>
      <FittedFigure text={formatExactCurrency(statement.commission)} />
      <View style={styles.figures}>
        <SummaryFigure label="Signed" value={formatNumber(statement.signedCount)} />
        <SummaryFigure label="Deal value" value={formatCurrency(statement.totalDealValue)} />
        {statement.lostCommission > 0 && (
          <SummaryFigure
            label="On deals since lost"
            value={formatExactCurrency(statement.lostCommission)}
          />
        )}
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  figures: {
    columnGap: SPACING.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: SPACING.sm,
    rowGap: SPACING.sm,
  },
});
