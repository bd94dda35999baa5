import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useKnownMode } from '../../hooks/useKnownMode';
import { MODE_LOOK, space, usePalette } from '../../theme';
import { Tappable, ToneBadge } from '../common';

/** Keeps Off in sight on the other tabs, and leads to where it is ended. */
export function OffMark() {
  const navigation = useNavigation();
  const { neutral } = usePalette();
  const mode = useKnownMode();
  if (mode !== 'OFF' && mode !== null) {
    return null;
  }
  const label = mode ? 'Alerts off' : 'Mode unknown';
  return (
    <Tappable
      aria-label={`${label}. Go to Home`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
      style={styles.mark}
    >
      <ToneBadge
        tone={neutral}
        icon={mode ? MODE_LOOK.OFF.icon : 'help-outline'}
        label={label}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  mark: { justifyContent: 'center', marginRight: space.base },
});
