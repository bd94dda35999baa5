import {
  logOut,
  selectUnsentEditCount,
  useHouseholdDispatch,
  useHouseholdState,
} from '../../store';
import { countOf } from '../../utils/words';
import { ChoiceDialog } from '../common';

const NO_ALERTS = 'This phone will get no alerts until you sign in again.';

interface LogOutDialogProps {
  onCancel: () => void;
}

export function LogOutDialog({ onCancel }: LogOutDialogProps) {
  const dispatch = useHouseholdDispatch();
  const unsent = useHouseholdState(selectUnsentEditCount);
  const loss = `${countOf(unsent, 'unsent edit')} will be lost.`;
  return (
    <ChoiceDialog
      visible
      title="Log out?"
      message={unsent > 0 ? `${NO_ALERTS} ${loss}` : NO_ALERTS}
      choices={[
        {
          label: 'Yes, log out',
          kind: 'danger',
          onPress: () => dispatch(logOut()),
        },
      ]}
      onCancel={onCancel}
    />
  );
}
