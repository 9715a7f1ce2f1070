const BAR_WIDTH_RATIO = 0.76;
// A zero value keeps a baseline mark, so that an empty day is distinguishable from a missing one.
const MIN_BAR_HEIGHT = 3;

/** Returns `value` as a fraction of the largest of `values`, or 0 if none is positive. */
export function getFractionOfMaximum(value, values) {
  const maxValue = Math.max(...values);
  return maxValue > 0 ? value / maxValue : 0;
}

/** Returns the rectangle of each bar in a plot of the given size, with the origin at top left. */
export function layoutBars(bars, plot) {
  const values = bars.map((bar) => bar.value);
  const columnWidth = plot.width / bars.length;
  const width = columnWidth * BAR_WIDTH_RATIO;
  return values.map((value, index) => {
    const height =
      MIN_BAR_HEIGHT + getFractionOfMaximum(value, values) * (plot.height - MIN_BAR_HEIGHT);
    return {
      x: index * columnWidth + (columnWidth - width) / 2,
      y: plot.height - height,
      width,
      height,
    };
  });
}
