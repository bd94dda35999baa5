import { AppText, ScreenFrame } from '../../components/common';

export function ProfileScreen() {
  return (
    <ScreenFrame>
      <AppText>Profile</AppText>
    </ScreenFrame>
  );
}
