import { useState } from 'react';
import { pickPhoto } from '../../services/photos/devicePicker';
import { mayUse } from '../../services/photos/permission';
import type { PhotoSource } from '../../services/photos/PhotoShelf';
import { AppText, BottomSheet, FormFailure, MenuRow } from '../common';
import { PermissionNotice } from './PermissionNotice';
import { usePhotoChange } from './useTagPhoto';

const SOURCES = {
  camera: {
    icon: 'photo-camera',
    label: 'Take a photo',
    purpose: 'take a photo of this tag',
    failure: 'Could not take a photo. Try again, or choose from the library.',
  },
  library: {
    icon: 'photo-library',
    label: 'Choose from library',
    purpose: 'choose a photo for this tag',
    failure: 'Could not use that photo. Try another one.',
  },
} as const;

interface PhotoSheetProps {
  tagId: string;
  onClose: () => void;
}

/** Stays open under the system's picker: iOS would dismiss the picker along with it. */
export function PhotoSheet({ tagId, onClose }: PhotoSheetProps) {
  const changePhoto = usePhotoChange(tagId);
  const [refused, setRefused] = useState<PhotoSource | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  async function pickFrom(source: PhotoSource) {
    setFailure(null);
    try {
      const isAllowed = await mayUse(source);
      setRefused(isAllowed ? null : source);
      const pickedUri = isAllowed && (await pickPhoto(source));
      if (pickedUri) {
        await changePhoto(pickedUri);
        onClose();
      }
    } catch {
      setFailure(SOURCES[source].failure);
    }
  }

  return (
    <BottomSheet visible title="Change photo" onClose={onClose}>
      <AppText variant="secondary" muted>
        The photo is kept on this device only.
      </AppText>
      {refused && (
        <PermissionNotice source={refused} purpose={SOURCES[refused].purpose} />
      )}
      <FormFailure message={failure} />
      {(['camera', 'library'] as const).map(source => (
        <MenuRow
          key={source}
          icon={SOURCES[source].icon}
          label={SOURCES[source].label}
          onPress={() => pickFrom(source)}
        />
      ))}
    </BottomSheet>
  );
}
