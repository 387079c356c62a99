/** The Salpat mark in a square view box. The launcher icons are generated from these paths. */
export const SAL_LEAF = {
  size: 100,
  rotationDegrees: 28,
  strokeWidth: 2.6,
  bladePath: 'M50 1C53 13 79 23 79 54C79 74 65 85 50 83C35 85 21 74 21 54C21 23 47 13 50 1Z',
  stemPath: 'M50 82Q50 91 47 98',
  veinPath:
    'M50 20V79' +
    'M50 39Q57 36 62 28M50 39Q43 36 38 28' +
    'M50 52Q62 49 70 39M50 52Q38 49 30 39' +
    'M50 64Q64 62 73 52M50 64Q36 62 27 52' +
    'M50 75Q62 74 70 67M50 75Q38 74 30 67',
} as const;
