import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radius, size, space, usePalette } from '../../theme';
import { AppText, Glyph } from '../common';
import { sensorLook } from './sensorTypes';
import type { Lookup } from './useClaimForm';

const NOT_YET = {
  idle: 'Filled in from the tag ID',
  asking: 'Looking up the tag…',
};

function lookOf(lookup: Lookup) {
  switch (lookup.state) {
    case 'found':
      return sensorLook(lookup.sensorType);
    case 'failed':
      return { icon: 'cloud-off', label: lookup.reason } as const;
    default:
      return { icon: 'sensors', label: NOT_YET[lookup.state] } as const;
  }
}

interface SensorTypeFieldProps {
  lookup: Lookup;
}

export function SensorTypeField({ lookup }: SensorTypeFieldProps) {
  const { neutral, action } = usePalette();
  const { icon, label } = lookOf(lookup);
  const { text, tint } = lookup.state === 'found' ? action : neutral;
  return (
    <View accessible aria-live="polite" style={styles.field}>
      <AppText variant="label">Sensor type</AppText>
      <View style={[styles.box, { backgroundColor: tint }]}>
        {lookup.state === 'asking' ? (
          <ActivityIndicator color={text} />
        ) : (
          <Glyph name={icon} color={text} />
        )}
        <AppText color={text} style={styles.words}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.control,
    padding: space.md,
    borderRadius: radius.control,
  },
  words: { flex: 1 },
});
