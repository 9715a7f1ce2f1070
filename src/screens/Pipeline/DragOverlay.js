import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { StageGrid } from '../../components/StageGrid';
import { StageTile } from '../../components/StageTile';
import { AppText } from '../../components/ui/AppText';
import { RADIUS, SPACING } from '../../constants/theme';
import { useHaptics } from '../../hooks/useHaptics';
import { useToastDismissal } from '../../hooks/useToast';
import { commonStyles } from '../../styles/common';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { DropHighlight } from './DropHighlight';
import { FloatingCard } from './FloatingCard';
import {
  COLUMN_GAP,
  COLUMN_PADDING,
  TARGET_PANEL_BOTTOM_PADDING,
  TARGET_PANEL_HEADER_HEIGHT,
  getTargetRowHeight,
} from './boardGeometry';
import { useEdgePaging } from './useEdgePaging';

/** The stage targets and the card that follows the finger. Mounted only during a drag. */
export function DragOverlay({
  activeDrag,
  pointer,
  hoveredStage,
  scrollViewRef,
  scrollOffset,
  columnInterval,
}) {
  const styles = useStyles();
  const { playSelection } = useHaptics();
  const { lead, touchOffset, boardHeight } = activeDrag;
  const cardWidth = columnInterval - COLUMN_GAP - 2 * COLUMN_PADDING;

  useToastDismissal();
  useEdgePaging({ pointer, scrollViewRef, scrollOffset, columnInterval });

  useAnimatedReaction(
    () => hoveredStage.get(),
    (stage, previousStage) => {
      if (stage && stage !== previousStage) scheduleOnRN(playSelection);
    },
  );

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View entering={FadeIn.duration(120)} style={styles.panel}>
        <View style={styles.panelHeader}>
          <AppText variant="label">Drop on a stage</AppText>
        </View>
        <StageGrid
          rowHeight={getTargetRowHeight(boardHeight)}
          renderStage={(stage) => (
            <StageTile
              stage={stage}
              testID="stage-target"
              style={stage === lead.stage && commonStyles.disabled}
            >
              <DropHighlight
                stage={stage}
                hoveredStage={hoveredStage}
                borderRadius={RADIUS.control}
              />
            </StageTile>
          )}
        />
      </Animated.View>
      <FloatingCard lead={lead} width={cardWidth} pointer={pointer} touchOffset={touchOffset} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  overlay: { justifyContent: 'flex-end', pointerEvents: 'none' },
  panel: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: TARGET_PANEL_BOTTOM_PADDING,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  panelHeader: {
    justifyContent: 'center',
    height: TARGET_PANEL_HEADER_HEIGHT,
    paddingTop: SPACING.sm,
  },
}));
