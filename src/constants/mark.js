/** A map pin whose eye is a crescent moon. The icons are drawn from this. */
export const MARK = {
  viewBox: '0 0 64 64',
  pin: 'M32 3C19 3 9 13 9 26c0 15 16 28 21.5 34.3a2 2 0 0 0 3 0C39 54 55 41 55 26 55 13 45 3 32 3zM29.5 12.2A14 14 0 1 0 45.8 28.5 11.6 11.6 0 1 1 29.5 12.2z',
};
