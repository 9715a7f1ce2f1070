import { STAGE_GRID_COLUMN_COUNT } from '../../components/StageGrid';
import { STAGES } from '../../constants/stages';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { clampNumber } from '../../lib/clampNumber';

// The worklets here run on the UI thread. A worklet is not hoisted, so each one is defined before
// those that call it.

/**
 * The finger's position during a drag, relative to the board's top left corner.
 *
 * @typedef {object} Pointer
 * @property {number} x
 * @property {number} y
 * @property {number} boardWidth
 * @property {number} boardHeight
 * @property {boolean} hasMoved False until the finger has left the point where the drag began.
 */

export const COLUMN_GAP = SPACING.lg;
export const COLUMN_PADDING = 10;
export const COLLAPSED_COLUMN_WIDTH = MIN_TOUCH_SIZE;
/** How far beyond the viewport a list mounts cards: about one card. */
export const CARD_DRAW_DISTANCE = 100;
export const TARGET_PANEL_HEADER_HEIGHT = 38;
export const TARGET_PANEL_BOTTOM_PADDING = SPACING.sm;

const MIN_COLUMN_WIDTH = 244;
const MAX_COLUMN_WIDTH = 340;
const EDGE_WIDTH = 32;
const TARGET_ROW_COUNT = STAGES.length / STAGE_GRID_COLUMN_COUNT;

/** Reserves width for the start of the next column, which shows that the board scrolls. */
export function getColumnWidth(windowWidth) {
  const availableWidth = windowWidth - 2 * SPACING.lg - COLUMN_GAP - COLLAPSED_COLUMN_WIDTH;
  return clampNumber(availableWidth, MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH);
}

/** The stage targets take about half of a short board. */
export function getTargetRowHeight(boardHeight) {
  'worklet';
  return clampNumber(
    boardHeight / 2 / TARGET_ROW_COUNT,
    MIN_TOUCH_SIZE,
    CONTROL_HEIGHT + SPACING.sm,
  );
}

function getTargetGridTop(boardHeight) {
  'worklet';
  return (
    boardHeight - TARGET_PANEL_BOTTOM_PADDING - TARGET_ROW_COUNT * getTargetRowHeight(boardHeight)
  );
}

/** @param {Pointer} pointer */
export function isOverTargetPanel({ y, boardHeight, hasMoved }) {
  'worklet';
  return hasMoved && y >= getTargetGridTop(boardHeight) - TARGET_PANEL_HEADER_HEIGHT;
}

/** @param {Pointer} pointer */
function isOverColumns(pointer) {
  'worklet';
  return pointer.hasMoved && pointer.y >= 0 && !isOverTargetPanel(pointer);
}

/** @param {Pointer} pointer */
function findTargetStage({ x, y, boardWidth, boardHeight }) {
  'worklet';
  const rowIndex = Math.floor(
    (y - getTargetGridTop(boardHeight)) / getTargetRowHeight(boardHeight),
  );
  const columnIndex = clampNumber(
    Math.floor((x / boardWidth) * STAGE_GRID_COLUMN_COUNT),
    0,
    STAGE_GRID_COLUMN_COUNT - 1,
  );
  return STAGES[rowIndex * STAGE_GRID_COLUMN_COUNT + columnIndex] ?? null;
}

/**
 * Returns the stage of the column or stage target under `pointer`, or null. The targets can appear
 * under a resting finger, so nothing is hit until it has moved.
 *
 * @param {Pointer} pointer
 */
export function findDropStage(pointer, scrollOffset, columnInterval) {
  'worklet';
  if (isOverTargetPanel(pointer)) return findTargetStage(pointer);
  if (!isOverColumns(pointer)) return null;
  return STAGES[Math.floor((pointer.x + scrollOffset) / columnInterval)] ?? null;
}

/**
 * Returns -1 or 1 while `pointer` is at the board's left or right edge, and otherwise 0.
 *
 * @param {Pointer} pointer
 */
export function getEdgeDirection(pointer) {
  'worklet';
  if (!isOverColumns(pointer)) return 0;
  if (pointer.x < EDGE_WIDTH) return -1;
  return pointer.x > pointer.boardWidth - EDGE_WIDTH ? 1 : 0;
}
