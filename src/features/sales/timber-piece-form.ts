import * as z from 'zod/mini';

import { createCountSchema, createQuantitySchema } from '@/components/form/schemas';
import type { TimberPiece } from '@/domain/timber-volume';

export const MAX_PIECE_COUNT = 999;

const MEASURED = createQuantitySchema();
/** The other shape's fields keep their text and are not validated. */
const IGNORED = z.string();
const SHARED_FIELDS = {
  length: MEASURED,
  pieceCount: createCountSchema({ min: 1, max: MAX_PIECE_COUNT }),
};

export const TIMBER_PIECE_SCHEMA = z.pipe(
  z.discriminatedUnion('shape', [
    z.object({
      ...SHARED_FIELDS,
      shape: z.literal('log'),
      girth: MEASURED,
      width: IGNORED,
      thickness: IGNORED,
    }),
    z.object({
      ...SHARED_FIELDS,
      shape: z.literal('sawn'),
      girth: IGNORED,
      width: MEASURED,
      thickness: MEASURED,
    }),
  ]),
  z.transform((fields): TimberPiece => {
    const base = { lengthFeetThousandths: fields.length, pieceCount: fields.pieceCount };
    return fields.shape === 'log'
      ? { ...base, shape: 'log', girthInchesThousandths: fields.girth }
      : {
          ...base,
          shape: 'sawn',
          widthInchesThousandths: fields.width,
          thicknessInchesThousandths: fields.thickness,
        };
  }),
);

export type TimberPieceValues = z.input<typeof TIMBER_PIECE_SCHEMA>;

export function createBlankPieceValues(shape: TimberPiece['shape']): TimberPieceValues {
  return { shape, girth: '', width: '', thickness: '', length: '', pieceCount: '1' };
}

export function hasMeasurements(values: TimberPieceValues): boolean {
  const crossSection = values.shape === 'log' ? values.girth : values.width + values.thickness;
  return (crossSection + values.length).trim() !== '';
}
