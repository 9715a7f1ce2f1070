import { memo, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { commonStyles } from '../../styles/common';
import { LeadCard } from './LeadCard';
import { LONG_PRESS_MS } from './useCardDrag';

// A Pressable with a long-press handler reports no press when the finger lifts after a drag.
const TAP_TIMEOUT_MS = LONG_PRESS_MS - 50;
const ignoreLongPress = () => undefined;

export const DraggableLeadCard = memo(function DraggableLeadCard({
  lead,
  createDragGesture,
  endDrag,
}) {
  // Held here so that a drag does not render the list, and as an id because the list recycles cards.
  const [draggedLeadId, setDraggedLeadId] = useState(null);
  const isDragged = draggedLeadId === lead.id;
  const gesture = useMemo(
    () => createDragGesture(lead, setDraggedLeadId),
    [createDragGesture, lead],
  );

  // A sync can remove or recycle the dragged card, whose gesture then reports no end.
  useEffect(() => (isDragged ? endDrag : undefined), [endDrag, isDragged]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={isDragged && commonStyles.disabled}>
        <LeadCard lead={lead} delayLongPress={TAP_TIMEOUT_MS} onLongPress={ignoreLongPress} />
      </View>
    </GestureDetector>
  );
});
