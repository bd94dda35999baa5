import { AppText, ScreenFrame } from '../../components/common';

export function TagDetailScreen() {
  return (
    <ScreenFrame>
      <AppText>TagDetail</AppText>
    </ScreenFrame>
  );
}
