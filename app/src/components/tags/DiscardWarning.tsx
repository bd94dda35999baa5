import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ChoiceDialog } from '../common';

interface DiscardWarningProps {
  isArmed: boolean;
}

/** Asks before Back throws away a typed ID and name. */
export function DiscardWarning({ isArmed }: DiscardWarningProps) {
  const navigation = useNavigation();
  const [discard, setDiscard] = useState<(() => void) | null>(null);
  usePreventRemove(isArmed, ({ data }) =>
    setDiscard(() => () => navigation.dispatch(data.action)),
  );

  return (
    discard && (
      <ChoiceDialog
        visible
        title="Leave without adding the tag?"
        choices={[{ label: 'Leave', kind: 'danger', onPress: discard }]}
        cancelLabel="Keep editing"
        onCancel={() => setDiscard(null)}
      />
    )
  );
}
