import { StyleSheet, View } from 'react-native';
import { STAGES } from '../constants/stages';
import { SPACING } from '../constants/theme';

export const STAGE_GRID_COLUMN_COUNT = 2;

/** Lays out `renderStage(stage)` for every stage, in board order. */
export function StageGrid({ rowHeight, renderStage }) {
  return (
    <View style={styles.grid}>
      {STAGES.map((stage) => (
        <View key={stage} style={[styles.cell, { height: rowHeight }]}>
          {renderStage(stage)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
  cell: { width: `${100 / STAGE_GRID_COLUMN_COUNT}%`, padding: SPACING.xs },
});
