import { deviceTray } from '../../services/notifications/deviceTray';
import { selectIsOffline, useHouseholdState } from '../../store';
import { MODE_LOOK } from '../../theme';
import { Banner } from '../common';
import { mostSerious, wordingsFor } from './deliveryProblems';
import { useTrayObstacle } from './useTrayObstacle';

const BROWSER_REMEDY =
  'Allow them in this site’s settings, beside the address bar.';

/** The most serious reason why alerts cannot work here, with its remedy. */
export function DeliveryBanner() {
  // In Off, what matters is the mode that alerts will come back in.
  const mode = useHouseholdState(({ session: { user } }) =>
    user && user.alertMode !== 'OFF'
      ? user.alertMode
      : (user?.off?.earlierMode ?? 'SILENT'),
  );
  const isOffline = useHouseholdState(selectIsOffline);
  const { obstacle, ask } = useTrayObstacle(mode);
  const problem = mostSerious(obstacle, isOffline);
  if (!problem) {
    return null;
  }

  const { openSettings } = deviceTray;
  const { isPartial, ...wording } = wordingsFor(MODE_LOOK[mode].label)[problem];

  function remedy() {
    if (problem === 'notAsked') {
      return { action: { label: 'Allow notifications', onPress: ask } };
    }
    if (!obstacle || problem === 'noLink') {
      return {};
    }
    if (openSettings) {
      const onPress = () => openSettings(obstacle, mode);
      return { action: { label: 'Open settings', onPress } };
    }
    return problem === 'blocked' ? { detail: BROWSER_REMEDY } : {};
  }

  return (
    <Banner
      tone={isPartial ? 'warning' : 'danger'}
      {...wording}
      {...remedy()}
    />
  );
}
