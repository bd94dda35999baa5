import { AppText, ScreenFrame } from '../../components/common';

export function AboutScreen() {
  return (
    <ScreenFrame>
      <AppText>About</AppText>
    </ScreenFrame>
  );
}
