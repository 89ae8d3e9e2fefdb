import type { Position } from '@sumbi/models/geo';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  createThemedStyles,
  FLOATING_SHADOW,
  PAGE_MARGIN,
  RADII,
} from '../../stylesheets/theme';
import { Button, IconButton, Notice, useAppStore } from '../common';
import { SourceCredit } from '../conditions';
import { ConditionsNotice, useLocate } from '../spots';
import type { ExploreResults } from './use-explore-results';

interface MapControlsProps {
  results: ExploreResults;
  onLocate(position: Position): void;
}

/** The overlay at the bottom of the map: notices, the result count and the locate button. */
export function MapControls({ results, onLocate }: MapControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const spotCount = useAppStore('catalog', state => state.spots.length);
  const isLocating = useAppStore('location', state => state.isLocating);
  const hasSource = useAppStore('conditions', state => state.source !== null);
  const setView = useAppStore('explore', state => state.setView);
  const clearQueryAndFilters = useAppStore(
    'explore',
    state => state.clearQueryAndFilters,
  );
  const { locateUser, permissionDialog } = useLocate();
  const resultCount = results.listings.length;

  async function showUserPosition() {
    const position = await locateUser();
    if (position) {
      onLocate(position);
    }
  }

  return (
    <View style={styles.controls}>
      <View style={styles.buttons}>
        {resultCount > 0 && resultCount < spotCount && (
          <Button
            icon="format-list-bulleted"
            label={t('explore.map.listSpots', { count: resultCount })}
            onPress={() => setView('list')}
            style={[styles.floating, styles.resultsButton]}
          />
        )}
        <IconButton
          icon="crosshairs-gps"
          label={t('explore.location.locate')}
          aria-busy={isLocating}
          disabled={isLocating}
          onPress={showUserPosition}
          style={[styles.floating, styles.locateButton]}
        />
      </View>
      {resultCount === 0 && results.mySpots.length === 0 ? (
        <View style={styles.floating}>
          <Notice
            icon="map-search-outline"
            message={t('explore.empty.title')}
            action={{
              label: t('explore.map.clear'),
              onPress: clearQueryAndFilters,
            }}
          />
        </View>
      ) : (
        <ConditionsNotice style={styles.floating} />
      )}
      <View style={styles.attribution}>
        {hasSource && (
          <View style={styles.credit}>
            <SourceCredit />
          </View>
        )}
      </View>
      {permissionDialog}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  controls: {
    position: 'absolute',
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    bottom: 4,
    gap: 8,
    pointerEvents: 'box-none',
  },
  buttons: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 8,
    pointerEvents: 'box-none',
  },
  // The corners of this row stay free for the map provider's logo and legal link.
  attribution: {
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  credit: {
    paddingHorizontal: 6,
    borderRadius: RADII.small,
    backgroundColor: `${colors.elevated}CC`,
  },
  floating: { borderRadius: RADII.medium, boxShadow: FLOATING_SHADOW },
  resultsButton: { flexShrink: 1 },
  locateButton: {
    marginLeft: 'auto',
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.elevated,
  },
}));
