import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme';

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One slice of a card, so that the rows of a virtualized list look like a single card. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  item: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: sizes.border,
    borderRightWidth: sizes.border,
  },
  firstItem: {
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastItem: {
    borderBottomWidth: sizes.border,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { height: sizes.border, marginHorizontal: spacing.lg, backgroundColor: colors.border },
}));
