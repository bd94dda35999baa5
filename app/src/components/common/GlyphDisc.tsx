import { StyleSheet, View } from 'react-native';
import { radius, type GlyphName } from '../../theme';
import { Glyph } from './Glyph';

interface GlyphDiscProps {
  icon: GlyphName;
  color: string;
  fill: string;
  size?: number;
  testID?: string;
}

export function GlyphDisc({
  icon,
  color,
  fill,
  size = 40,
  testID,
}: GlyphDiscProps) {
  return (
    <View
      testID={testID}
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: fill },
      ]}
    >
      <Glyph name={icon} size={Math.round(size * 0.56)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
