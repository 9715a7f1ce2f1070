import { useCallback, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { measure, useAnimatedRef, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useHaptics } from '../../hooks/useHaptics';
import { findDropStage } from './boardGeometry';

export const LONG_PRESS_MS = 300;
const MIN_DRAG_DISTANCE = 16;
const IDLE_POINTER = { x: 0, y: 0, boardWidth: 0, boardHeight: 0, hasMoved: false };

/**
 * The board's drag state. The finger's position is a shared value that only worklets read, so
 * React renders once when a drag starts and once when it ends.
 */
export function useCardDrag({ scrollOffset, columnInterval, onActiveDragChange, onMoveLead }) {
  const haptics = useHaptics();
  const boardRef = useAnimatedRef();
  const pointer = useSharedValue(IDLE_POINTER);
  const draggedCardRef = useRef(null);

  const hoveredStage = useDerivedValue(() =>
    findDropStage(pointer.get(), scrollOffset.get(), columnInterval),
  );

  const endDrag = useCallback(() => {
    draggedCardRef.current?.setDraggedLeadId(null);
    draggedCardRef.current = null;
    pointer.set({ ...pointer.get(), hasMoved: false });
    onActiveDragChange(null);
  }, [onActiveDragChange, pointer]);

  const createDragGesture = useCallback(
    (lead, setDraggedLeadId) => {
      function startDrag(touchOffset, boardHeight) {
        haptics.playImpact();
        draggedCardRef.current?.setDraggedLeadId(null);
        draggedCardRef.current = { lead, setDraggedLeadId };
        setDraggedLeadId(lead.id);
        onActiveDragChange({ lead, touchOffset, boardHeight });
      }

      function dropLead(stage) {
        if (stage && draggedCardRef.current) {
          haptics.playImpact();
          onMoveLead(draggedCardRef.current.lead, stage);
        }
        endDrag();
      }

      function trackPointer({ absoluteX, absoluteY }, hasMoved) {
        'worklet';
        const board = measure(boardRef);
        if (!board) return;
        pointer.set({
          x: absoluteX - board.pageX,
          y: absoluteY - board.pageY,
          boardWidth: board.width,
          boardHeight: board.height,
          hasMoved,
        });
      }

      return Gesture.Pan()
        .withTestId(`drag-${lead.id}`)
        .activateAfterLongPress(LONG_PRESS_MS)
        .maxPointers(1)
        .onStart((event) => {
          trackPointer(event, false);
          scheduleOnRN(startDrag, { x: event.x, y: event.y }, pointer.get().boardHeight);
        })
        .onUpdate((event) => {
          const distance = Math.hypot(event.translationX, event.translationY);
          trackPointer(event, pointer.get().hasMoved || distance > MIN_DRAG_DISTANCE);
        })
        .onEnd((_event, isCompleted) => {
          const stage = findDropStage(pointer.get(), scrollOffset.get(), columnInterval);
          scheduleOnRN(dropLead, isCompleted ? stage : null);
        });
    },
    [
      boardRef,
      columnInterval,
      endDrag,
      haptics,
      onActiveDragChange,
      onMoveLead,
      pointer,
      scrollOffset,
    ],
  );

  return { boardRef, pointer, hoveredStage, createDragGesture, endDrag };
}
