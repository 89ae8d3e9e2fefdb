import { useNavigation } from '@react-navigation/native';
import { MAX_FILE_SIZES_MB } from '@sumbi/models/media';
import {
  MAX_LOG_MEDIA_COUNT,
  MAX_VIDEO_DURATION_S,
} from '@sumbi/models/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getDraftKey, type DraftTarget } from '../../services/log-drafts';
import { applyDraft, EMPTY_DRAFT } from '../../services/media';
import {
  createThemedStyles,
  RADII,
  TOUCH_TARGET_SIZE,
  useTheme,
} from '../../stylesheets/theme';
import {
  Icon,
  Notice,
  Section,
  Text,
  Touchable,
  useAppStore,
  useDeviceServices,
  useTrySave,
} from '../common';
import { MediaCell, MediaGrid } from './MediaGrid';
import { MediaSourceSheet } from './MediaSourceSheet';
import { MediaTile } from './MediaTile';
import { OVERLAY_COLOR } from './overlay-color';
import { useLogMedia, useRejectedMedia } from './use-log-media';
import { useMediaDraft } from './use-media-draft';
import { useMediaPicker } from './use-media-picker';

/** The values that the messages interpolate. */
const LIMITS = {
  maxCount: MAX_LOG_MEDIA_COUNT,
  maxDurationS: MAX_VIDEO_DURATION_S,
  maxPhotoSizeMb: MAX_FILE_SIZES_MB.photo,
  maxVideoSizeMb: MAX_FILE_SIZES_MB.video,
};

function AddTile({ isBusy, onPress }: { isBusy: boolean; onPress(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t('media.addTitle')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.addTile}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.accent} />
      ) : (
        <Icon name="camera-plus-outline" />
      )}
      <Text variant="caption" weight="medium" color="accent">
        {t('media.add')}
      </Text>
    </Touchable>
  );
}

/** The editor saves or discards its changes through `useMediaDraft`. */
export function MediaField({ target }: { target: DraftTarget }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const trySave = useTrySave();
  const { openSystemSettings } = useDeviceServices();
  const draftKey = getDraftKey(target);
  const draft = useAppStore('media', state => state.drafts[draftKey]);
  const removeItem = useAppStore('media', state => state.removeItem);
  const { isPicking } = useMediaDraft(draftKey);
  const { errors, openPicker } = useMediaPicker(draftKey);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const savedItems = useLogMedia(target.logId);
  const rejectedItems = useRejectedMedia(target);
  const items = applyDraft(
    [...savedItems, ...rejectedItems],
    draft ?? EMPTY_DRAFT,
  );
  // Negative if another phone adds items while the editor is open.
  const remainingCount = MAX_LOG_MEDIA_COUNT - items.length;

  return (
    <Section title={t('media.title')}>
      <MediaGrid>
        {items.map((item, index) => (
          <MediaCell key={item.id}>
            <MediaTile
              item={item}
              label={t(`media.names.${item.kind}`, { position: index + 1 })}
              onPress={() =>
                navigation.navigate('MediaViewer', {
                  items,
                  initialIndex: index,
                })
              }
            />
            <Touchable
              aria-label={t(`media.remove.${item.kind}`, {
                position: index + 1,
              })}
              onPress={() => trySave(() => removeItem(draftKey, item.id))}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" size={16} color="onPrimary" />
              </View>
            </Touchable>
          </MediaCell>
        ))}
        {remainingCount > 0 && (
          <MediaCell>
            <AddTile isBusy={isPicking} onPress={() => setIsSheetOpen(true)} />
            <MediaSourceSheet
              isOpen={isSheetOpen}
              onDismiss={() => setIsSheetOpen(false)}
              onSelect={source => openPicker(source, remainingCount)}
            />
          </MediaCell>
        )}
      </MediaGrid>
      <Text
        variant="caption"
        color={remainingCount < 0 ? 'error' : 'secondaryText'}
      >
        {remainingCount < 0
          ? t('media.errors.overLimit', LIMITS)
          : t('media.limits', { ...LIMITS, itemCount: items.length })}
      </Text>
      {errors.map(error => (
        <Notice
          key={error}
          icon="alert-circle-outline"
          iconColor="caution"
          message={t(`media.errors.${error}`, LIMITS)}
          action={
            error === 'cameraDenied' || error === 'libraryDenied'
              ? { label: t('common.openSettings'), onPress: openSystemSettings }
              : undefined
          }
        />
      ))}
    </Section>
  );
}

// The button overhangs its tile, so that a press on the tile's centre opens the item.
const REMOVE_BUTTON_OVERHANG = 12;

const useStyles = createThemedStyles(colors => ({
  addTile: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.small,
    backgroundColor: colors.surface,
  },
  removeButton: {
    position: 'absolute',
    top: -REMOVE_BUTTON_OVERHANG,
    right: -REMOVE_BUTTON_OVERHANG,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
    paddingTop: REMOVE_BUTTON_OVERHANG + 4,
    paddingRight: REMOVE_BUTTON_OVERHANG + 4,
  },
  removeIcon: {
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: OVERLAY_COLOR,
  },
}));
