import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { createStyles, KindTile, useIsShortScreen } from '@/design-system';
import type { TicketType } from '@/domain/catalog';
import { calculateTicketTotal } from '@/domain/ticket';
import { useFormatter, useTranslation } from '@/i18n';

const ONE_ADULT = { adults: 1, children: 0, saarc: 0, foreigners: 0 };

export function TicketTypeTile({ ticketType }: { ticketType: TicketType }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMoneyCompact, formatName } = useFormatter();
  const isShortScreen = useIsShortScreen();
  const price = formatMoneyCompact(calculateTicketTotal(ticketType, ONE_ADULT));
  return (
    <KindTile
      kind={ticketType.kind}
      title={formatName(ticketType)}
      caption={t(ticketType.flatFee ? 'tickets.startingPrice' : 'tickets.adultPrice', { price })}
      layout={isShortScreen ? 'row' : 'column'}
      onPress={() => router.navigate(`/issue-ticket/${ticketType.id}`)}
      style={isShortScreen ? styles.fullWidthTile : styles.halfWidthTile}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fullWidthTile: { width: '100%' },
  halfWidthTile: { flexGrow: 1, flexBasis: '40%', paddingVertical: spacing.md },
}));
