/** Evenfall's mark: a filled half sun over three stroked lines, in a square viewBox. */
export const MARK = {
  size: 64,
  sunPath: 'M16 31a16 16 0 0 1 32 0Z',
  linesPath: 'M6 32.5h52M16 40.5h32M24.5 48.5h15',
  strokeWidth: 2.6,
};
