import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackParams } from './types';

export const navigator = createNavigationContainerRef<StackParams>();

let wantedTagId: string | null = null;

/** Shows the tag now, or as soon as the signed-in screens are there. */
export function openTag(tagId: string) {
  wantedTagId = tagId;
  openWantedTag();
}

export function openWantedTag() {
  const isPossible =
    navigator.isReady() &&
    navigator.getRootState()?.routeNames.includes('TagDetail');
  if (wantedTagId !== null && isPossible) {
    const tagId = wantedTagId;
    wantedTagId = null;
    navigator.navigate('TagDetail', { tagId });
  }
}
