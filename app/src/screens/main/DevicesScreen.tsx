import { useNavigation } from '@react-navigation/native';
import type { Tag } from '@sensor-alert/contract';
import { FlatList, type ListRenderItem } from 'react-native';
import {
  listUnderAddButton,
  AddButton,
  EmptyNotice,
  ScreenFrame,
} from '../../components/common';
import { TagCard } from '../../components/tags/TagCard';
import { TagsPending } from '../../components/tags/TagsPending';
import { useOrphanPhotoSweep } from '../../components/tags/useOrphanPhotoSweep';
import { useTagRefresh } from '../../components/tags/useTagRefresh';
import { selectTags, useHouseholdState } from '../../store';

const renderTag: ListRenderItem<Tag> = ({ item }) => <TagCard tag={item} />;

export function DevicesScreen() {
  const navigation = useNavigation();
  const tags = useHouseholdState(selectTags);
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
        data={tags}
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
      {tags.length > 0 && <AddButton {...add} />}
    </ScreenFrame>
  );
}
