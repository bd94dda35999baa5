import { useState } from 'react';
import { useModeChange } from '../../hooks/useModeChange';
import { useHouseholdState } from '../../store';
import {
  OFF_TIMERS,
  secondsOff,
  timerShownBy,
  type OffTimer,
} from '../../utils/offTimers';
import { FilterPills } from '../common';

interface OffTimerChoiceProps {
  resumeAt: string | null;
  modeVersion: number;
}

export function OffTimerChoice({ resumeAt, modeVersion }: OffTimerChoiceProps) {
  const changeMode = useModeChange();
  const isSaving = useHouseholdState(
    state => state.modeRequest?.alertMode === 'OFF',
  );
  // The server keeps the due time, not which choice led to it.
  const [picked, setPicked] = useState<{ timer: OffTimer; version?: number }>();

  async function pick(timer: OffTimer) {
    const attempt = { timer };
    setPicked(attempt);
    const user = await changeMode({
      alertMode: 'OFF',
      offForSeconds: secondsOff(timer, Date.now()),
    });
    setPicked(latest =>
      latest === attempt ? { timer, version: user?.modeVersion } : latest,
    );
  }

  const isPickCurrent = picked && (isSaving || picked.version === modeVersion);
  return (
    <FilterPills
      label="Keep alerts off for"
      columns={2}
      options={OFF_TIMERS}
      selected={isPickCurrent ? picked.timer : timerShownBy(resumeAt)}
      onSelect={pick}
    />
  );
}
