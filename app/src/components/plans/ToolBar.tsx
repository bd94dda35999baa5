import { StyleSheet, View } from 'react-native';
import { radius, size, space, usePalette, type GlyphName } from '../../theme';
import { AppText, Glyph, Tappable } from '../common';

export type Tool = 'MOVE' | 'WALL' | 'ROOM' | 'ERASE' | 'TAG';

const TOOLS: { tool: Tool; label: string; icon: GlyphName }[] = [
  { tool: 'MOVE', label: 'Move', icon: 'open-with' },
  { tool: 'WALL', label: 'Wall', icon: 'horizontal-rule' },
  { tool: 'ROOM', label: 'Room', icon: 'crop-square' },
  { tool: 'ERASE', label: 'Erase', icon: 'backspace' },
  { tool: 'TAG', label: 'Place tag', icon: 'add-location-alt' },
];

interface ToolBarProps {
  selected: Tool;
  hint: string;
  onSelect: (tool: Tool) => void;
}

export function ToolBar({ selected, hint, onSelect }: ToolBarProps) {
  const palette = usePalette();
  return (
    <View style={[styles.bar, { borderColor: palette.line }]}>
      <View style={styles.hint}>
        <AppText
          aria-live="polite"
          variant="secondary"
          muted
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.centred}
        >
          {hint}
        </AppText>
      </View>
      <View role="radiogroup" aria-label="Tool" style={styles.tools}>
        {TOOLS.map(({ tool, label, icon }) => {
          const isSelected = tool === selected;
          const color = isSelected ? palette.onFill : palette.neutral.text;
          const fill = isSelected ? palette.actionFill : palette.neutral.tint;
          return (
            <Tappable
              key={tool}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onSelect(tool)}
              style={[styles.tool, { backgroundColor: fill }]}
            >
              <Glyph name={icon} color={color} />
              <AppText
                variant="badge"
                color={color}
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.sm,
    paddingBottom: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  // Room for two lines, so that the canvas keeps its size from tool to tool.
  hint: { minHeight: size.touch, justifyContent: 'center' },
  centred: { textAlign: 'center' },
  tools: { flexDirection: 'row', gap: space.xs },
  tool: {
    flexGrow: 1,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.control,
  },
});
