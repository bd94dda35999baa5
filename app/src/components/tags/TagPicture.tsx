import type { Tag } from '@sensor-alert/contract';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { radius, size, space, usePalette } from '../../theme';
import { Glyph } from '../common';
import { sensorLook } from './sensorTypes';

interface TagPictureProps {
  tag: Tag;
  photoUri: string | null;
  /** As wide as its card, in place of a thumbnail. */
  large?: boolean;
}

/** The tag's photo, or its sensor type's icon if there is none that can be shown. */
export function TagPicture({ tag, photoUri, large }: TagPictureProps) {
  const { text, tint } = usePalette().neutral;
  const [brokenUri, setBrokenUri] = useState<string | null>(null);
  const box = [
    styles.box,
    large ? styles.large : styles.thumbnail,
    { backgroundColor: tint },
  ];

  return photoUri && photoUri !== brokenUri ? (
    <Image
      alt={`Photo of ${tag.name}`}
      source={{ uri: photoUri }}
      onError={() => setBrokenUri(photoUri)}
      style={box}
    />
  ) : (
    <View testID="default-picture" style={box}>
      <Glyph
        name={sensorLook(tag.sensorType).icon}
        size={large ? size.largeIcon : space.xl}
        color={text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  thumbnail: { width: size.control, height: size.control },
  large: { width: '100%', aspectRatio: 4 / 3 },
});
