import type { FlashListRef } from '@shopify/flash-list';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { ListScrollContext } from '@/context/list-scroll';
import { useBottomClearance } from '@/hooks/use-bottom-clearance';
import { Stack } from './Layout';
import { ListState, type ListStateProps } from './ListState';
import { Notice } from './Notice';
import { Recycler } from './Recycler';
import { RowSlice } from './Rows';
import { Section } from './Section';

interface Props<T> extends ListStateProps {
  items: readonly T[];
  renderItem(item: T): ReactElement;
  /** Each item draws a Card of its own. Otherwise they are Rows in a shared one. */
  cards?: boolean;
  /** Items that follow each other under one title share a heading and a card. */
  sectionOf?(item: T): { title: string; aside?: string | number };
  /** These scroll with the list. */
  header?: ReactNode;
  footer?: ReactNode;
  onEndReached?(): void;
  ref?: Ref<FlashListRef<T>>;
}

/** A list of any length, with its loading, empty, failed and offline states. Put it in a Screen with `scrolls={false}`. */
export function List<T extends { id: string }>({
  items,
  renderItem,
  cards,
  sectionOf,
  header,
  footer,
  onEndReached,
  source,
  empty,
  ref,
}: Props<T>) {
  const paddingBottom = useBottomClearance() + SPACE.small;
  const outdated = source?.status === 'failed' && items.length > 0;

  function renderPlaced({ item, index }: { item: T; index: number }) {
    const section = sectionOf?.(item);
    const isEdge = (neighbour: T | undefined) => !neighbour || sectionOf?.(neighbour).title !== section?.title;
    const [first, last] = [isEdge(items[index - 1]), isEdge(items[index + 1])];
    return (
      <Stack style={(cards || last) && { paddingBottom: SPACE.medium }}>
        {first && section && <Section {...section} />}
        {cards ? (
          renderItem(item)
        ) : (
          <RowSlice first={first} last={last}>
            {renderItem(item)}
          </RowSlice>
        )}
      </Stack>
    );
  }

  return (
    <Recycler
      ref={ref}
      onScroll={useContext(ListScrollContext)}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={renderPlaced}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: SPACE.gutter, paddingTop: SPACE.hair, paddingBottom }}
      ListHeaderComponent={
        <Stack style={(Boolean(header) || outdated) && { paddingBottom: SPACE.medium }}>
          {header}
          {outdated && <Notice title="This list may be out of date" detail="Tap to retry." onPress={source.retry} />}
        </Stack>
      }
      ListEmptyComponent={
        <View style={{ paddingBottom: SPACE.medium }}>
          <ListState source={source} empty={empty} />
        </View>
      }
      ListFooterComponent={<Stack>{footer}</Stack>}
    />
  );
}
