import { type ReactElement, useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { FormChipGroup, FormNumberField, FormStepper, useSchemaForm } from '@/components/form';
import { requestSheetClose } from '@/components/navigation';
import { Button, Column, IconButton, ListGroup, ListRow, Row, Sheet } from '@/design-system';
import { calculateTimberVolume, type TimberPiece } from '@/domain/timber-volume';
import { useFormatter, useTranslation } from '@/i18n';

import {
  createBlankPieceValues,
  hasMeasurements,
  MAX_PIECE_COUNT,
  TIMBER_PIECE_SCHEMA,
  type TimberPieceValues,
} from './timber-piece-form';

const MEASUREMENT_FIELDS = {
  log: ['girth', 'length'],
  sawn: ['width', 'thickness', 'length'],
} as const;

function PieceRow({ piece, onRemove }: { piece: TimberPiece; onRemove: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const crossSection =
    piece.shape === 'log'
      ? [piece.girthInchesThousandths]
      : [piece.widthInchesThousandths, piece.thicknessInchesThousandths];
  const dimensions = t('sales.calculator.dimensions', {
    inches: crossSection.map((thousandths) => formatQuantity(thousandths)).join(' × '),
    feet: formatQuantity(piece.lengthFeetThousandths),
  });
  return (
    <ListRow
      title={dimensions}
      subtitle={t('sales.calculator.pieceSummary', {
        shape: t(`sales.calculator.shapes.${piece.shape}`),
        pieceCount: piece.pieceCount,
        volume: formatQuantity(calculateTimberVolume([piece]), 'cft'),
      })}
      trailing={
        <IconButton
          icon="close"
          variant="plain"
          label={t('sales.removeLine', { name: dimensions })}
          onPress={onRemove}
        />
      }
    />
  );
}

interface VolumeButtonProps {
  control: Control<TimberPieceValues, unknown, TimberPiece>;
  pieces: readonly TimberPiece[];
  onPress: () => void;
}

/** Shows the volume of the listed pieces and of the one being typed. */
function VolumeButton({ control, pieces, onPress }: VolumeButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const typedPiece = TIMBER_PIECE_SCHEMA.safeParse(useWatch({ control })).data;
  const volume = calculateTimberVolume(typedPiece ? [...pieces, typedPiece] : pieces);
  return (
    <Button
      icon="check"
      label={t('sales.calculator.useVolume')}
      trailingText={formatQuantity(volume, 'cft')}
      onPress={onPress}
    />
  );
}

interface VolumeCalculatorSheetProps {
  onUseVolume: (cftThousandths: number) => void;
  onClose: () => void;
}

/** Open while it is mounted. */
export function VolumeCalculatorSheet({
  onUseVolume,
  onClose,
}: VolumeCalculatorSheetProps): ReactElement {
  const { t } = useTranslation();
  const [pieces, setPieces] = useState<readonly TimberPiece[]>([]);
  const { control, getValues, handleSubmit, reset } = useSchemaForm(
    TIMBER_PIECE_SCHEMA,
    createBlankPieceValues('log'),
  );
  const shape = useWatch({ control, name: 'shape' });

  const addPiece = handleSubmit((piece) => {
    setPieces([...pieces, piece]);
    reset(createBlankPieceValues(piece.shape));
  });

  function submitPieces(allPieces: readonly TimberPiece[]): void {
    onUseVolume(calculateTimberVolume(allPieces));
    onClose();
  }

  function submitVolume(): void {
    if (pieces.length > 0 && !hasMeasurements(getValues())) submitPieces(pieces);
    else void handleSubmit((piece) => submitPieces([...pieces, piece]))();
  }

  function requestClose(): boolean {
    return requestSheetClose(t, pieces.length > 0 || hasMeasurements(getValues()), onClose);
  }

  return (
    <Sheet
      isOpen
      title={t('sales.calculator.title')}
      onClose={onClose}
      onRequestClose={requestClose}
      footer={<VolumeButton control={control} pieces={pieces} onPress={submitVolume} />}
    >
      {pieces.length > 0 && (
        <ListGroup>
          {pieces.map((piece, index) => (
            <PieceRow
              key={index}
              piece={piece}
              onRemove={() => setPieces(pieces.filter((otherPiece) => otherPiece !== piece))}
            />
          ))}
        </ListGroup>
      )}
      <FormChipGroup
        control={control}
        name="shape"
        isLabelHidden
        label={t('sales.calculator.shape')}
        options={[
          { value: 'log', label: t('sales.calculator.shapes.log') },
          { value: 'sawn', label: t('sales.calculator.shapes.sawn') },
        ]}
      />
      <Row gap="sm" align="flex-start">
        {MEASUREMENT_FIELDS[shape].map((name) => (
          <Column key={name} fills>
            <FormNumberField
              control={control}
              name={name}
              allowsDecimals
              label={t(`sales.calculator.${name}`)}
            />
          </Column>
        ))}
      </Row>
      <FormStepper
        control={control}
        name="pieceCount"
        label={t('sales.calculator.pieceCount')}
        min={1}
        max={MAX_PIECE_COUNT}
      />
      <Button
        variant="tonal"
        icon="plus"
        label={t('sales.calculator.addPiece')}
        onPress={() => void addPiece()}
      />
    </Sheet>
  );
}
