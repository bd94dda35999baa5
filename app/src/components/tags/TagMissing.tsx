import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useHouseholdState } from '../../store';
import { EmptyNotice, ScreenFrame } from '../common';
import { TagsPending } from './TagsPending';

/** For a screen whose tag is gone: an old notification or address can still lead to it. */
export function TagMissing() {
  const navigation = useNavigation();
  const isLoaded = useHouseholdState(state => state.tags.loaded);
  const showDevices = () =>
    navigation.navigate('Tabs', { screen: 'Devices' }, { pop: true });

  // The screen of a tag that was just removed is still seen as it slides away.
  if (!useIsFocused()) {
    return null;
  }
  return (
    <ScreenFrame>
      {isLoaded ? (
        <EmptyNotice
          icon="sensors-off"
          title="This tag is not in your account"
          detail="It may have been removed on another phone."
          action={{ label: 'Show my devices', onPress: showDevices }}
        />
      ) : (
        <TagsPending />
      )}
    </ScreenFrame>
  );
}
