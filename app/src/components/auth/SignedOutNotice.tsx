import { useHouseholdState } from '../../store';
import { countOf } from '../../utils/words';
import { Banner } from '../common';

export function SignedOutNotice() {
  const { endedBy, lostEdits } = useHouseholdState(state => state.session);
  const loss = `${countOf(lostEdits, 'unsent edit')} ${lostEdits === 1 ? 'was' : 'were'} lost`;

  if (endedBy === 'expiry') {
    const advice = 'This phone gets no alerts until you sign in again.';
    return (
      <Banner
        tone="warning"
        icon="lock-clock"
        title="Your session has ended"
        detail={lostEdits > 0 ? `${advice} ${loss}.` : advice}
      />
    );
  }
  return lostEdits > 0 ? (
    <Banner tone="warning" icon="sync-problem" title={loss} />
  ) : null;
}
