import type { PendingWrite } from './slices/pendingWrites';

/** Without a reason, the tag or plan no longer exists. */
export function describeRefusal(write: PendingWrite, reason?: string) {
  const [edit, gone] =
    write.op === 'renameTag'
      ? [`The name “${write.payload.name}”`, 'The tag was removed']
      : [`The plan “${write.payload.draft.name}”`, 'It was deleted'];
  return `${edit} was not saved. ${reason ?? gone}.`;
}
