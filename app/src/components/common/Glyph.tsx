import { MaterialIcons } from '@react-native-vector-icons/material-icons/static';
import { size as sizes, usePalette, type GlyphName } from '../../theme';

interface GlyphProps {
  name: GlyphName;
  size?: number;
  color?: string;
}

/** Hidden from screen readers: the control or text beside it carries the meaning. */
export function Glyph({ name, size = sizes.icon, color }: GlyphProps) {
  const palette = usePalette();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? palette.muted}
    />
  );
}
