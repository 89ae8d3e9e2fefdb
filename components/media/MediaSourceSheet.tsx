import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickerSource } from '../../services/media';
import { ListRow, Sheet, type IconName } from '../common';

const SOURCES: { source: PickerSource; icon: IconName }[] = [
  { source: 'library', icon: 'image-multiple-outline' },
  { source: 'photoCamera', icon: 'camera-outline' },
  { source: 'videoCamera', icon: 'video-outline' },
];

interface MediaSourceSheetProps {
  isOpen: boolean;
  onDismiss(): void;
  /** Called once the sheet has closed, because the iOS picker hangs if it opens during a transition. */
  onSelect(source: PickerSource): void;
}

export function MediaSourceSheet({
  isOpen,
  onDismiss,
  onSelect,
}: MediaSourceSheetProps) {
  const { t } = useTranslation();
  const selectedSource = useRef<PickerSource>(null);

  function handleClose() {
    const source = selectedSource.current;
    selectedSource.current = null;
    onDismiss();
    if (source) {
      onSelect(source);
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('media.addTitle')}
      hasMargin={false}
      onClose={handleClose}
    >
      {SOURCES.map(({ source, icon }) => (
        <ListRow
          key={source}
          icon={icon}
          title={t(`media.sources.${source}`)}
          onPress={() => {
            selectedSource.current = source;
            onDismiss();
          }}
        />
      ))}
    </Sheet>
  );
}
