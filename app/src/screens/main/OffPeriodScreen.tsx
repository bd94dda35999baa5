import { AppText, ScreenFrame } from '../../components/common';

export function OffPeriodScreen() {
  return (
    <ScreenFrame>
      <AppText>OffPeriod</AppText>
    </ScreenFrame>
  );
}
