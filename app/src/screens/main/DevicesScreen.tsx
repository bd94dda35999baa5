import { useNavigation } from '@react-navigation/native';
import { FlatList, type ListRenderItem } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  AddButton,
  EmptyNotice,
  listUnderAddButton,
  ScreenFrame,
} from '../../components/common';
import { TagCard } from '../../components/tags/TagCard';
import { TagsPending } from '../../components/tags/TagsPending';
import { useOrphanPhotoSweep } from '../../components/tags/useOrphanPhotoSweep';
import { useTagRefresh } from '../../components/tags/useTagRefresh';
import { selectTags, useHouseholdState } from '../../store';

const renderTag: ListRenderItem<string> = ({ item }) => (
  <TagCard tagId={item} />
);

export function DevicesScreen() {
  const navigation = useNavigation();
  // Only the IDs, so that a door's event redraws its card and not the list.
  const tagIds = useHouseholdState(
    state => selectTags(state).map(({ id }) => id),
    shallowEqual,
  );
  const isLoaded = useHouseholdState(state => state.tags.loaded);
  const refreshControl = useTagRefresh();
  useOrphanPhotoSweep();
  const add = {
    label: 'Add tag',
    onPress: () => navigation.navigate('AddTag'),
  };

  return (
    <ScreenFrame scroll={false}>
      <FlatList
        testID="tag-list"
        data={tagIds}
        keyExtractor={id => id}
        renderItem={renderTag}
        refreshControl={refreshControl}
        contentContainerStyle={listUnderAddButton}
        ListEmptyComponent={
          isLoaded ? (
            <EmptyNotice
              icon="sensors"
              title="No tags yet"
              detail="Fit a tag to a door or window, then add it with the ID on its label."
              action={add}
            />
          ) : (
            <TagsPending />
          )
        }
      />
      {tagIds.length > 0 && <AddButton {...add} />}
    </ScreenFrame>
  );
}
