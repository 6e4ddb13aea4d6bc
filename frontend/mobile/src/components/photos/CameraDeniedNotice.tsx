import type { ReactElement } from 'react';
import { useDependencies } from '../../dependencies';
import { Notice } from '../Notice';
import { showErrorToast } from '../ToastHost';

export function CameraDeniedNotice(): ReactElement {
  const { links } = useDependencies();
  return (
    <Notice
      tone="warning"
      title="Camera access is off"
      message="Allow Siltline to use the camera in Settings, then try again."
      action={{ label: 'Open Settings', onPress: () => links.openSettings().catch(showErrorToast) }}
    />
  );
}
