import { ActionButton, type ButtonKind } from './ActionButton';
import { AppText } from './AppText';
import { Overlay } from './Overlay';

interface ChoiceDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  choices: {
    label: string;
    onPress: () => void;
    kind?: ButtonKind;
    busy?: boolean;
  }[];
  onCancel: () => void;
  cancelLabel?: string;
}

export function ChoiceDialog({
  message,
  choices,
  onCancel,
  cancelLabel = 'Cancel',
  ...overlay
}: ChoiceDialogProps) {
  return (
    <Overlay {...overlay} at="middle" onClose={onCancel}>
      <AppText role="heading" variant="section">
        {overlay.title}
      </AppText>
      {message ? <AppText muted>{message}</AppText> : null}
      {choices.map(choice => (
        <ActionButton key={choice.label} {...choice} />
      ))}
      <ActionButton kind="link" label={cancelLabel} onPress={onCancel} />
    </Overlay>
  );
}
