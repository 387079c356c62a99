/** Dimensions are integer thousandths, as `parseQuantity` returns them. */
interface PieceBase {
  lengthFeetThousandths: number;
  /** The number of pieces with these dimensions. */
  pieceCount: number;
}

export interface LogPiece extends PieceBase {
  shape: 'log';
  girthInchesThousandths: number;
}

export interface SawnPiece extends PieceBase {
  shape: 'sawn';
  widthInchesThousandths: number;
  thicknessInchesThousandths: number;
}

export type TimberPiece = LogPiece | SawnPiece;

/** Quarter girth is girth² × length ÷ 2304; sawn timber is width × thickness × length ÷ 144. */
const LOG_DIVISOR = 2304n;
const SAWN_DIVISOR = 144n;
/** Three factors in thousandths give billionths, and the result is in thousandths. */
const DENOMINATOR = LOG_DIVISOR * 1_000_000n;

function calculateNumerator(piece: TimberPiece): bigint {
  const crossSection =
    piece.shape === 'log'
      ? BigInt(piece.girthInchesThousandths) * BigInt(piece.girthInchesThousandths)
      : BigInt(piece.widthInchesThousandths) *
        BigInt(piece.thicknessInchesThousandths) *
        (LOG_DIVISOR / SAWN_DIVISOR);
  return crossSection * BigInt(piece.lengthFeetThousandths) * BigInt(piece.pieceCount);
}

/**
 * Returns thousandths of a cft. The exact sum is rounded half up, once.
 * The result can be 0 or above the quantity limit; check it with `validateQuantity`.
 */
export function calculateTimberVolume(pieces: readonly TimberPiece[]): number {
  const numerator = pieces.reduce((sum, piece) => sum + calculateNumerator(piece), 0n);
  return Number((numerator + DENOMINATOR / 2n) / DENOMINATOR);
}
