import { useState } from 'react';
import { Keyboard } from 'react-native';
import { mayUse } from '../../services/photos/permission';
import { usePalette } from '../../theme';
import { ActionButton, AppText, BottomSheet, GlyphButton } from '../common';
import { LabelCamera } from './LabelCamera';
import { PermissionDialog } from './PermissionDialog';

interface ScanLabelButtonProps {
  /** The label's QR code holds the tag's ID and nothing else. */
  onScanned: (tagId: string) => void;
}

export function ScanLabelButton({ onScanned }: ScanLabelButtonProps) {
  const [step, setStep] = useState<'camera' | 'refused' | null>(null);
  const close = () => setStep(null);

  async function open() {
    Keyboard.dismiss();
    setStep((await mayUse('camera')) ? 'camera' : 'refused');
  }

  function onRead(tagId: string) {
    close();
    onScanned(tagId);
  }

  return (
    <>
      <GlyphButton
        icon="qr-code-scanner"
        label="Scan the label"
        color={usePalette().action.text}
        onPress={open}
      />
      <BottomSheet
        visible={step === 'camera'}
        title="Scan the label"
        onClose={close}
      >
        <AppText muted>Point the camera at the tag’s QR code.</AppText>
        <LabelCamera onRead={onRead} />
        <ActionButton kind="secondary" label="Type the ID" onPress={close} />
      </BottomSheet>
      {step === 'refused' && (
        <PermissionDialog
          source="camera"
          purpose="scan the label"
          onClose={close}
        />
      )}
    </>
  );
}
