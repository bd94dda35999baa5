import { AppText, ScreenFrame } from '../../components/common';

export function HomeScreen() {
  return (
    <ScreenFrame>
      <AppText>Home</AppText>
    </ScreenFrame>
  );
}
