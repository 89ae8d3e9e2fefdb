import { useState } from 'react';
import type { PickerSource } from '../../services/media';
import type { AttachmentError } from '../../stores/media-store';
import { useAppStore, useErrorMessage } from '../common';

/** Adds picked files to a draft. `errors` says why the last use of the picker omitted files. */
export function useMediaPicker(draftKey: string) {
  const attachFiles = useAppStore('media', state => state.attachFiles);
  const showToast = useAppStore('toast', state => state.showToast);
  const getErrorMessage = useErrorMessage();
  const [errors, setErrors] = useState<AttachmentError[]>([]);

  async function openPicker(source: PickerSource, maxCount: number) {
    setErrors([]);
    try {
      setErrors(await attachFiles(draftKey, source, maxCount));
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
    }
  }

  return { errors, openPicker };
}
