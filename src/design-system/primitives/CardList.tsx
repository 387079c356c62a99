import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme';
import { ListGroupItem } from './ListGroup';
import { SectionHeader } from './SectionHeader';
import { ListScrollViewContext } from './Sheet';

interface CardListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem'> {
  data: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  /** Consecutive items with the same title share a card under that title. */
  getSectionTitle?: (item: Item) => string;
  /** The list scrolls to its top when this changes, as a search query does. */
  scrollResetKey?: string;
}

/** A virtualized list in the look of `ListGroup`, for a `Screen` or `Sheet` with `body="list"`. */
export function CardList<Item>({
  data,
  renderRow,
  getSectionTitle,
  scrollResetKey,
  ...props
}: CardListProps<Item>): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Item>>(null);
  const scrollComponent = useContext(ListScrollViewContext);

  useEffect(() => {
    if (scrollResetKey !== undefined) listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const sectionTitle = getSectionTitle?.(item);
    const isInSection = (neighbor: Item | undefined): boolean =>
      neighbor !== undefined && getSectionTitle?.(neighbor) === sectionTitle;
    const isFirst = !isInSection(data[index - 1]);
    return (
      <>
        {isFirst && sectionTitle ? (
          <View style={[styles.sectionHeader, index > 0 && styles.laterSectionHeader]}>
            <SectionHeader title={sectionTitle} />
          </View>
        ) : null}
        <ListGroupItem isFirst={isFirst} isLast={!isInSection(data[index + 1])}>
          {renderRow(item)}
        </ListGroupItem>
      </>
    );
  }

  return (
    <FlashList
      ref={listRef}
      renderScrollComponent={scrollComponent}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Search results and new records must appear at the top instead of above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      {...props}
      data={data}
      renderItem={renderItem}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // The negative margin puts the scroll indicator at the screen's edge.
  list: { flex: 1, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  sectionHeader: { paddingBottom: spacing.sm },
  laterSectionHeader: { paddingTop: spacing.md },
}));
