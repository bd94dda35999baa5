import { AppText, ScreenFrame } from '../../components/common';

export function TagHistoryScreen() {
  return (
    <ScreenFrame>
      <AppText>TagHistory</AppText>
    </ScreenFrame>
  );
}
