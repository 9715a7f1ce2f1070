import { findDropStage, getEdgeDirection } from './boardGeometry';

const COLUMN_INTERVAL = 304;

// On this board the panel's header starts at y = 314, and its four rows of 60 at y = 352.
function buildPointer(x, y, overrides) {
  return { x, y, boardWidth: 390, boardHeight: 600, hasMoved: true, ...overrides };
}

it.each([
  [100, 100, 0, 'knocked'],
  [350, 100, 0, 'interested'],
  [100, 100, 4 * COLUMN_INTERVAL, 'signed'],
  [350, 100, 6 * COLUMN_INTERVAL, 'lost'],
  [350, 100, 7 * COLUMN_INTERVAL, null],
  [100, -10, 0, null],
  [100, 330, 0, null],
  [100, 360, 0, 'knocked'],
  [300, 420, 0, 'proposal_sent'],
  [390, 590, 0, 'lost'],
  [300, 620, 0, null],
])('findDropStage at (%i, %i) with scrollOffset %i is %p', (x, y, scrollOffset, expected) => {
  expect(findDropStage(buildPointer(x, y), scrollOffset, COLUMN_INTERVAL)).toBe(expected);
});

it('findDropStage is null until the pointer has moved', () => {
  expect(findDropStage(buildPointer(300, 590, { hasMoved: false }), 0, COLUMN_INTERVAL)).toBeNull();
});

it.each([
  [10, 100, -1],
  [200, 100, 0],
  [380, 100, 1],
  [380, 500, 0],
])('getEdgeDirection at (%i, %i) is %i', (x, y, expected) => {
  expect(getEdgeDirection(buildPointer(x, y))).toBe(expected);
});
