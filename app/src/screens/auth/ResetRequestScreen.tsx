import { AppText, ScreenFrame } from '../../components/common';

export function ResetRequestScreen() {
  return (
    <ScreenFrame>
      <AppText>Reset</AppText>
    </ScreenFrame>
  );
}
