import { Text, type TextProps } from 'react-native';
import { mostGrowthOf, textVariants, usePalette } from '../../theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof textVariants;
  muted?: boolean;
  color?: string;
}

export function AppText({
  variant = 'body',
  muted,
  color,
  style,
  ...text
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={mostGrowthOf(variant)}
      {...text}
      style={[
        textVariants[variant],
        { color: color ?? (muted ? palette.muted : palette.text) },
        style,
      ]}
    />
  );
}
