import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { EventPages } from '../../hooks/useEventPages';
import { useTagNames } from '../../hooks/useTagNames';
import { space, usePalette } from '../../theme';
import { ActionButton, Banner, EmptyNotice, Panel, Waiting } from '../common';
import { EventRow } from './EventRow';

interface EventListProps {
  pages: EventPages;
  header?: ReactElement;
  withTagNames?: boolean;
}

export function EventList({ pages, header, withTagNames }: EventListProps) {
  const palette = usePalette();
  const names = useTagNames();
  const { events, state, hasMore, loadMore } = pages;

  const footers = {
    loading: <Waiting />,
    failed: (
      <Banner
        tone="warning"
        icon="cloud-off"
        title="Could not load the history"
        detail="Events that this phone has not saved are missing here."
        action={{ label: 'Try again', onPress: loadMore }}
      />
    ),
    ready: hasMore ? (
      <ActionButton
        kind="secondary"
        label="Show older events"
        onPress={loadMore}
      />
    ) : null,
  };

  return (
    <FlatList
      role="list"
      data={events}
      extraData={names}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <Panel stripe={palette.status[item.status].mark} style={styles.card}>
          <EventRow
            event={item}
            tagName={withTagNames ? names[item.tagId] : undefined}
          />
        </Panel>
      )}
      onEndReached={state === 'ready' && hasMore ? loadMore : undefined}
      onEndReachedThreshold={0.5}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        state === 'ready' ? (
          <EmptyNotice icon="history" title="No events in this period" />
        ) : null
      }
      ListFooterComponent={footers[state]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.base, gap: space.sm },
  header: { marginBottom: space.sm },
  card: { paddingVertical: space.md },
});
