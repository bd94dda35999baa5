import { showAppSettings } from '../../services/photos/permission';
import type { PhotoSource } from '../../services/photos/PhotoShelf';
import { Banner } from '../common';

const WORDS = {
  camera: { title: 'Camera access is off', what: 'the camera' },
  library: { title: 'Photo access is off', what: 'your photos' },
};

interface PermissionNoticeProps {
  source: PhotoSource;
  /** Completes "To ...". */
  purpose: string;
}

export function PermissionNotice({ source, purpose }: PermissionNoticeProps) {
  const { title, what } = WORDS[source];
  return (
    <Banner
      tone="warning"
      icon="no-photography"
      title={title}
      detail={`To ${purpose}, let Sensor Alert use ${what} in Settings.`}
      action={{ label: 'Open Settings', onPress: showAppSettings }}
    />
  );
}
