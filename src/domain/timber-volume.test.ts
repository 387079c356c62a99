import { calculateTimberVolume, type LogPiece, type SawnPiece } from './timber-volume';

const log: LogPiece = {
  shape: 'log',
  girthInchesThousandths: 48_000,
  lengthFeetThousandths: 10_000,
  pieceCount: 1,
};
const plank: SawnPiece = {
  shape: 'sawn',
  widthInchesThousandths: 4_000,
  thicknessInchesThousandths: 2_000,
  lengthFeetThousandths: 6_000,
  pieceCount: 1,
};

describe('calculateTimberVolume', () => {
  it('measures a log of 48 in girth and 10 ft length as 10 cft', () => {
    expect(calculateTimberVolume([log])).toBe(10_000);
  });

  it('measures sawn timber of 4 in × 2 in × 6 ft as 0.333 cft', () => {
    expect(calculateTimberVolume([plank])).toBe(333);
  });

  it('rounds once, after adding the pieces', () => {
    expect(calculateTimberVolume([log, plank, { ...plank, pieceCount: 2 }])).toBe(11_000);
  });

  it('rounds half up: 0.0625 cft becomes 0.063', () => {
    const piece = { ...log, girthInchesThousandths: 12_000, lengthFeetThousandths: 1_000 };
    expect(calculateTimberVolume([piece])).toBe(63);
  });
});
