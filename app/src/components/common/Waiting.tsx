import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, usePalette } from '../../theme';

export function Waiting() {
  return (
    <ActivityIndicator
      aria-label="Loading"
      color={usePalette().action.text}
      style={styles.waiting}
    />
  );
}

const styles = StyleSheet.create({
  waiting: { flexGrow: 1, padding: space.lg },
});
