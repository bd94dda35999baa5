import { AppText, ScreenFrame } from '../../components/common';

export function FloorPlanScreen() {
  return (
    <ScreenFrame>
      <AppText>FloorPlan</AppText>
    </ScreenFrame>
  );
}
