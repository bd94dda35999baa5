import { AppText, ScreenFrame } from '../../components/common';

export function OffPeriodsScreen() {
  return (
    <ScreenFrame>
      <AppText>OffPeriods</AppText>
    </ScreenFrame>
  );
}
