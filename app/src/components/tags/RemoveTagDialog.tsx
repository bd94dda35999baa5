import type { Tag } from '@sensor-alert/contract';
import { useState } from 'react';
import { removeTag, useHouseholdDispatch } from '../../store';
import { ChoiceDialog, showFailure, showToast } from '../common';
import { usePhotoChange } from './useTagPhoto';

interface RemoveTagDialogProps {
  tag: Tag;
  onRemoved: () => void;
  onClose: () => void;
}

export function RemoveTagDialog({
  tag,
  onRemoved,
  onClose,
}: RemoveTagDialogProps) {
  const dispatch = useHouseholdDispatch();
  const changePhoto = usePhotoChange(tag.id);
  const [busy, setBusy] = useState(false);

  async function remove() {
    setBusy(true);
    try {
      await dispatch(removeTag(tag.id));
    } catch (error) {
      onClose();
      return showFailure('Could not remove the tag', error);
    }
    onRemoved();
    showToast('success', `${tag.name} removed`);
    // If this fails, the sweep on Devices deletes the photo.
    changePhoto(null).catch(() => {});
  }

  return (
    <ChoiceDialog
      visible
      title={`Remove ${tag.name}?`}
      message="You will get no more alerts from it. Its photo and its place on a floor plan are deleted. Its history comes back if you add it again within 30 days."
      choices={[{ label: 'Remove', kind: 'danger', busy, onPress: remove }]}
      onCancel={onClose}
    />
  );
}
