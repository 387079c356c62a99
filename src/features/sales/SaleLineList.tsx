import type { ReactElement } from 'react';

import {
  Column,
  Field,
  IconButton,
  IconCircle,
  KindIcon,
  ListGroup,
  ListRow,
  Row,
  useTheme,
} from '@/design-system';
import { useFormatter, useTranslation } from '@/i18n';

import type { ResolvedLine } from './resolve-draft';
import { useSaleDraft, useSaleDraftStore } from './sale-draft.store';
import { useLineErrorText, useResolvedSale } from './use-resolved-sale';

const ICON_SIZE = 36;

function SaleLineRow({ line }: { line: ResolvedLine }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatName, formatQuantity } = useFormatter();
  const { spacing } = useTheme();
  const { updateDraft, removeLine } = useSaleDraftStore().getState();
  const { lineIndex, product, chhapan, qtyThousandths, totalPaisa } = line;
  const isActive = useSaleDraft((draft) => draft.activeIndex === lineIndex);
  const errorText = useLineErrorText(line);
  const name = formatName(product);
  const details = [formatQuantity(qtyThousandths, product.unit), chhapan?.markNo];

  return (
    <Row gap="none">
      <Column fills style={{ marginRight: -spacing.lg }}>
        <ListRow
          leading={
            isActive ? (
              <IconCircle icon="pencil-outline" size={ICON_SIZE} />
            ) : (
              <KindIcon kind={product.kind} size={ICON_SIZE} />
            )
          }
          title={name}
          subtitle={details.filter(Boolean).join(' · ')}
          value={formatMoney(totalPaisa)}
          trailing={null}
          onPress={() => updateDraft({ activeIndex: lineIndex })}
        >
          {errorText && !isActive && <Field error={errorText} />}
        </ListRow>
      </Column>
      <IconButton
        icon="close"
        variant="plain"
        label={t('sales.removeLine', { name })}
        onPress={() => removeLine(lineIndex)}
      />
    </Row>
  );
}

function SaleLineRows(): ReactElement {
  return (
    <ListGroup>
      {useResolvedSale().lines.map((line) => (
        <SaleLineRow key={line.lineIndex} line={line} />
      ))}
    </ListGroup>
  );
}

/** Hidden while the only line is the one in the editor. */
export function SaleLineList(): ReactElement | null {
  const hasInactiveLine = useSaleDraft(
    ({ lines, activeIndex }) => lines.length > (activeIndex === null ? 0 : 1),
  );
  return hasInactiveLine ? <SaleLineRows /> : null;
}
