import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildLead } from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import { getQueuedRequests } from '../../../test/testStore';
import { deleteLead } from '../../redux/writes';
import { PipelineScreen } from './PipelineScreen';

const BOARD_FRAME = { pageX: 0, pageY: 150, width: 750, height: 600 };
const START_POINT = { x: 100, y: 250 };
const SECOND_COLUMN_POINT = { x: 500, y: 250 };
const PROPOSAL_SENT_TARGET_POINT = { x: 500, y: 590 };

beforeEach(() => {
  jest.spyOn(require('react-native-reanimated'), 'measure').mockReturnValue(BOARD_FRAME);
});

function buildPanEvent({ x, y }) {
  return {
    x: 20,
    y: 20,
    absoluteX: x,
    absoluteY: y,
    translationX: x - START_POINT.x,
    translationY: y - START_POINT.y,
  };
}

/** fireGestureHandler always runs a gesture to its end, so the phases are invoked separately. */
async function startDrag() {
  const lead = buildLead();
  const onRender = jest.fn();
  const { store } = await renderScreen(
    (screenProps) => (
      <Profiler id="board" onRender={onRender}>
        <PipelineScreen {...screenProps} />
      </Profiler>
    ),
    { state: { leads: [lead] } },
  );
  const { handlers } = getByGestureTestId(`drag-${lead.id}`);
  await act(async () => handlers.onStart(buildPanEvent(START_POINT)));

  return {
    lead,
    store,
    onRender,
    movePointer: (point) => act(async () => handlers.onUpdate(buildPanEvent(point))),
    endGesture: (isCompleted = true) => act(async () => handlers.onEnd({}, isCompleted)),
  };
}

const queryStageTargets = () =>
  screen.queryByText('Drop on a stage', { includeHiddenElements: true });

it.each([
  ['a column', SECOND_COLUMN_POINT, ['interested']],
  ['a stage target', PROPOSAL_SENT_TARGET_POINT, ['proposal_sent']],
  ['its own column', { x: 200, y: 300 }, []],
  ['the header', { x: 500, y: 50 }, []],
])('a drop on %s queues the expected stages', async (_targetName, point, expectedStages) => {
  const { store, movePointer, endGesture } = await startDrag();

  await movePointer(point);
  await endGesture();

  expect(getQueuedRequests(store).map(({ body }) => body.stage)).toEqual(expectedStages);
  expect(queryStageTargets()).toBeNull();
});

it('moves nothing when the system cancels the gesture', async () => {
  const { store, movePointer, endGesture } = await startDrag();

  await movePointer(SECOND_COLUMN_POINT);
  await endGesture(false);

  expect(getQueuedRequests(store)).toEqual([]);
});

it('hides the Log knock button until the drag ends', async () => {
  const { endGesture } = await startDrag();
  expect(screen.queryByRole('button', { name: 'Log knock' })).toBeNull();

  await endGesture();

  expect(screen.getByRole('button', { name: 'Log knock' })).toBeVisible();
});

it('does not render while the pointer moves', async () => {
  const { onRender, movePointer } = await startDrag();
  onRender.mockClear();

  await movePointer(SECOND_COLUMN_POINT);
  await movePointer(PROPOSAL_SENT_TARGET_POINT);

  expect(onRender).not.toHaveBeenCalled();
});

it('ends the drag when the dragged lead is deleted', async () => {
  const { lead, store } = await startDrag();
  expect(queryStageTargets()).not.toBeNull();

  await act(() => store.dispatch(deleteLead(lead.id)));

  expect(queryStageTargets()).toBeNull();
});
