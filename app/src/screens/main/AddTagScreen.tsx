import { AppText, ScreenFrame } from '../../components/common';

export function AddTagScreen() {
  return (
    <ScreenFrame>
      <AppText>AddTag</AppText>
    </ScreenFrame>
  );
}
