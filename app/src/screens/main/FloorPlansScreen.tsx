import { AppText, ScreenFrame } from '../../components/common';

export function FloorPlansScreen() {
  return (
    <ScreenFrame>
      <AppText>FloorPlans</AppText>
    </ScreenFrame>
  );
}
