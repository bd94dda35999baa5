import { AppText, ScreenFrame } from '../../components/common';

export function DevicesScreen() {
  return (
    <ScreenFrame>
      <AppText>Devices</AppText>
    </ScreenFrame>
  );
}
