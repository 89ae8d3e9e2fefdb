import { useState } from 'react';
import type { PickerResult, PickerSource } from '../../services/media';
import type { AttachmentError } from '../../stores/media-store';
import { useAppStore, useDeviceServices, useErrorMessage } from '../common';

type PickerError = AttachmentError | Exclude<PickerResult['status'], 'picked'>;

/** Adds picked files to a draft. `errors` says why the last use of the picker left files out. */
export function useMediaPicker(draftKey: string) {
  const { media } = useDeviceServices();
  const attachFiles = useAppStore('media', state => state.attachFiles);
  const showToast = useAppStore('toast', state => state.showToast);
  const getErrorMessage = useErrorMessage();
  const [isPicking, setIsPicking] = useState(false);
  const [errors, setErrors] = useState<PickerError[]>([]);

  async function openPicker(source: PickerSource, maxCount: number) {
    setErrors([]);
    setIsPicking(true);
    try {
      const result = await media.pickFiles(source, maxCount);
      setErrors(
        result.status === 'picked'
          ? await attachFiles(draftKey, result.files, maxCount)
          : [result.status],
      );
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
    }
    setIsPicking(false);
  }

  return { isPicking, errors, openPicker };
}
