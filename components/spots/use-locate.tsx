import type { Position } from '@sumbi/models/geo';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PositionAccuracy } from '../../services/device-services';
import { ConfirmDialog, useAppStore, useDeviceServices } from '../common';

/** For a view that benefits from the position. Prompts at most once per installation. */
export function useInitialPositionRequest(): void {
  const requestPositionOnce = useAppStore(
    'location',
    state => state.requestPositionOnce,
  );
  useEffect(() => {
    requestPositionOnce();
  }, [requestPositionOnce]);
}

interface LocateOptions {
  accuracy?: PositionAccuracy;
  /** Says what the position is for, unless that is finding nearby spots. */
  deniedMessage?: string;
}

/** For a control that needs the position. The caller renders `permissionDialog`, which explains a denial. */
export function useLocate({ accuracy, deniedMessage }: LocateOptions = {}) {
  const { t } = useTranslation();
  const { openSystemSettings } = useDeviceServices();
  const requestPosition = useAppStore(
    'location',
    state => state.requestPosition,
  );
  const showToast = useAppStore('toast', state => state.showToast);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function locateUser(): Promise<Position | undefined> {
    const result = await requestPosition(accuracy);
    if (result.status === 'found') {
      return result.position;
    }
    if (result.status === 'denied') {
      setIsDialogOpen(true);
    } else {
      showToast({ message: t('explore.location.unavailable') });
    }
    return undefined;
  }

  const permissionDialog = (
    <ConfirmDialog
      isOpen={isDialogOpen}
      title={t('explore.location.deniedTitle')}
      message={deniedMessage ?? t('explore.location.deniedMessage')}
      confirmLabel={t('common.openSettings')}
      onConfirm={() => {
        setIsDialogOpen(false);
        openSystemSettings();
      }}
      onCancel={() => setIsDialogOpen(false)}
    />
  );

  return { locateUser, permissionDialog };
}
