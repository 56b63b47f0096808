/** The mark in a 100 × 100 view box: an open ring, and the dot that closes it. */
export const APP_MARK = {
  ringPath: "M 49.13 25.02 A 25 25 0 1 0 74.98 50.87",
  ringWidth: 8.4,
  dot: { cx: 68.6, cy: 31.4, r: 8.4 },
};
