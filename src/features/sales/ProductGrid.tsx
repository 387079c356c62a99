import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles, KindTile, type KindTileLayout, useIsShortScreen } from '@/design-system';
import type { Product } from '@/domain/catalog';
import { selectUnitPrice } from '@/domain/sale';
import { useFormatter, useTranslation } from '@/i18n';

import { getActiveLine, useSaleDraft } from './sale-draft.store';
import { useDraftCustomer } from './use-draft-customer';

/** The window width, at normal text size, that one column needs. */
const MIN_COLUMN_WIDTHS: Record<KindTileLayout, number> = { column: 104, row: 156, dense: 80 };

interface ProductTileProps {
  product: Product;
  layout: KindTileLayout;
}

const ProductTile = memo(function ProductTile({ product, layout }: ProductTileProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoneyCompact, formatName } = useFormatter();
  const styles = useStyles();
  const { unitPrice } = selectUnitPrice(product, useDraftCustomer());
  const isSelected = useSaleDraft((draft) => getActiveLine(draft)?.productId === product.id);
  const selectProduct = useSaleDraft((draft) => draft.selectProduct);
  return (
    <KindTile
      kind={product.kind}
      title={formatName(product)}
      caption={`${formatMoneyCompact(unitPrice)} / ${t(`common.units.${product.unit}`)}`}
      layout={layout}
      isSelected={isSelected}
      onPress={() => selectProduct(product.id)}
      style={styles.tile}
    />
  );
});

/** One row of tall tiles, or shorter ones when the screen is short or one row is not enough. */
export function ProductGrid({ products }: { products: readonly Product[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  const regularLayout = products.length * MIN_COLUMN_WIDTHS.column > scaledWidth ? 'row' : 'column';
  const layout = useIsShortScreen() ? 'dense' : regularLayout;
  const maxColumnCount = Math.max(1, Math.floor(scaledWidth / MIN_COLUMN_WIDTHS[layout]));
  const columnCount = Math.min(products.length, maxColumnCount);
  // Just under an equal share, so that rounding never wraps the last column.
  const cellStyle = [styles.cell, { width: `${99.99 / columnCount}%` } as const];
  return (
    <View role="radiogroup" aria-label={t('sales.products')} style={styles.grid}>
      {products.map((product) => (
        <View key={product.id} style={cellStyle}>
          <ProductTile product={product} layout={layout} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: { flexGrow: 1 },
}));
