import { layoutBars } from './barChartLayout';

describe('layoutBars', () => {
  it.each([
    [
      [0, 5, 10],
      [3, 53, 103],
    ],
    [
      [0, 0],
      [3, 3],
    ],
  ])(
    'scales the values %j between the baseline mark and the plot height',
    (values, expectedHeights) => {
      const shapes = layoutBars(
        values.map((value) => ({ value })),
        { width: 300, height: 103 },
      );

      expect(shapes.map((shape) => shape.height)).toEqual(expectedHeights);
    },
  );
});
