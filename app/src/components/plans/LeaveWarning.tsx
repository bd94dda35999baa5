import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { warnBeforeUnload } from '../../plans/unloadWarning';
import { ChoiceDialog } from '../common';

interface LeaveWarningProps {
  isChanged: boolean;
  isSaving: boolean;
  /** Resolves with whether the drawing is safe. */
  onSave: () => Promise<boolean>;
}

export function LeaveWarning({
  isChanged,
  isSaving,
  onSave,
}: LeaveWarningProps) {
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction | null>(null);

  usePreventRemove(isChanged, ({ data }) => setExit(data.action));
  useEffect(() => (isChanged ? warnBeforeUnload() : undefined), [isChanged]);

  if (!exit) {
    return null;
  }
  const stay = () => setExit(null);
  const leave = () => navigation.dispatch(exit);
  return (
    <ChoiceDialog
      visible
      title="Unsaved changes"
      message="Save this floor plan before you leave?"
      choices={[
        {
          label: 'Save and leave',
          busy: isSaving,
          onPress: async () => ((await onSave()) ? leave() : stay()),
        },
        { label: 'Discard changes', kind: 'danger', onPress: leave },
      ]}
      cancelLabel="Keep editing"
      onCancel={stay}
    />
  );
}
