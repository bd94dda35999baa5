import { nameField } from '@sensor-alert/contract';
import * as z from 'zod/mini';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { ActionButton } from './ActionButton';
import { BottomSheet } from './BottomSheet';
import { FormFailure } from './FormFailure';
import { FormField } from './FormField';

interface NameSheetProps {
  title: string;
  submitLabel: string;
  maxLength: number;
  initialName?: string;
  /** Gets the trimmed name. A rejection is shown in the sheet, with the text kept. */
  onSubmit: (name: string) => unknown;
  onClose: () => void;
}

/** Asks for one name. Render it only while it is open. */
export function NameSheet({
  title,
  submitLabel,
  maxLength,
  initialName = '',
  onSubmit,
  onClose,
}: NameSheetProps) {
  const { control, submit, busy, failure } = useCheckedForm(
    z.object({ name: nameField(maxLength) }),
    { name: initialName },
    ({ name }) => onSubmit(name),
  );
  return (
    <BottomSheet visible title={title} onClose={onClose}>
      <FormField
        control={control}
        name="name"
        label="Name"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submit}
      />
      <FormFailure message={failure} />
      <ActionButton label={submitLabel} busy={busy} onPress={submit} />
    </BottomSheet>
  );
}
