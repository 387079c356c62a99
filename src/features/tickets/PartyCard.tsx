import { Fragment, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FormStepper } from '@/components/form';
import { Card, createStyles, Divider } from '@/design-system';
import type { TicketPrices } from '@/domain/catalog';
import { LIMITS } from '@/domain/limits';
import { getTicketBands } from '@/domain/ticket';
import { useFormatter, useTranslation } from '@/i18n';

import { parseTypedParty, type TicketFormControl } from './ticket-form';

interface PartyCardProps {
  control: TicketFormControl;
  prices: TicketPrices;
}

export function PartyCard({ control, prices }: PartyCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMoneyCompact } = useFormatter();
  // Keeps the SAARC row if its price is removed while the form is open, so it can be cleared.
  const hasSaarcVisitors = useWatch({
    control,
    name: 'party',
    compute: (texts) => parseTypedParty(texts).saarc > 0,
  });
  const saarc = prices.priceSaarc !== null || hasSaarcVisitors ? 1 : 0;
  const bands = getTicketBands(prices, { adults: 1, children: 1, saarc, foreigners: 1 });

  return (
    <Card style={styles.card}>
      {bands.map(({ band, unitPrice }, index) => (
        <Fragment key={band}>
          {index > 0 && <Divider />}
          <FormStepper
            control={control}
            name={`party.${band}`}
            label={t(`tickets.bands.${band}`)}
            caption={t('tickets.priceEach', { price: formatMoneyCompact(unitPrice) })}
            max={LIMITS.partySize}
          />
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm, paddingVertical: spacing.sm },
}));
