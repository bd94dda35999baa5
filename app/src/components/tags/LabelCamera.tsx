import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCodeScanner,
} from 'react-native-vision-camera';
import { radius } from '../../theme';
import { Banner } from '../common';

interface LabelCameraProps {
  /** Called for each frame in which a code is in view. */
  onRead: (text: string) => void;
}

export function LabelCamera({ onRead }: LabelCameraProps) {
  const device = useCameraDevice('back');
  const [hasFailed, setFailed] = useState(false);
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned: ([code]) => code?.value && onRead(code.value),
  });

  if (!device || hasFailed) {
    return (
      <Banner
        tone="warning"
        icon="no-photography"
        title="The camera is not available"
      />
    );
  }
  return (
    <View style={styles.window}>
      <Camera
        isActive
        device={device}
        codeScanner={codeScanner}
        onError={() => setFailed(true)}
        // The default surface ignores rounded corners and the sheet's fade.
        androidPreviewViewType="texture-view"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { aspectRatio: 1, borderRadius: radius.card, overflow: 'hidden' },
});
