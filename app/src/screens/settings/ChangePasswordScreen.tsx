import { AppText, ScreenFrame } from '../../components/common';

export function ChangePasswordScreen() {
  return (
    <ScreenFrame>
      <AppText>Password</AppText>
    </ScreenFrame>
  );
}
