import { createLogSpot, type DiveSpot } from '@sumbi/models/logbook';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  List,
  ListHeading,
  ListRow,
  SearchScreen,
  useFormatter,
} from '../common';
import { useDescribeSpot } from '../logbook';
import { useCreateMySpot } from '../my-spots';
import type { ScreenProps } from '../navigation';
import { useInitialPositionRequest } from '../spots';
import { useSendSelection } from './picker-selection';
import { SECTION_LIST_PROPS } from './picker-sections';
import { useSpotItems } from './use-spot-items';

export function SpotPickerScreen({
  navigation,
  route,
}: ScreenProps<'SpotPicker'>) {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const describeSpot = useDescribeSpot();
  const sendSelection = useSendSelection(route.params.editorKey);
  const createMySpot = useCreateMySpot(selectSpot);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const items = useSpotItems(deferredQuery);
  useInitialPositionRequest();

  function selectSpot(spot: DiveSpot): void {
    sendSelection({ spotId: spot.id });
    navigation.goBack();
  }

  function renderItem({ item }: { item: string | DiveSpot }) {
    if (typeof item === 'string') {
      return <ListHeading title={item} />;
    }
    const { name, location } = describeSpot(createLogSpot(item, language));
    return (
      <ListRow
        title={name}
        subtitle={location}
        isSelected={item.id === route.params.spotId}
        onPress={() => selectSpot(item)}
      />
    );
  }

  return (
    <SearchScreen
      query={query}
      placeholder={t('logEditor.spotPicker.search')}
      onChangeQuery={setQuery}
    >
      <List
        {...SECTION_LIST_PROPS}
        scrollResetKey={deferredQuery}
        data={items}
        renderItem={renderItem}
        ListHeaderComponent={
          <ListRow
            icon="map-marker-plus-outline"
            title={
              deferredQuery === ''
                ? t('logEditor.spotPicker.add')
                : t('logEditor.spotPicker.addNamed', { name: deferredQuery })
            }
            onPress={() => createMySpot(deferredQuery)}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon="map-search-outline"
            title={t('logEditor.noMatches')}
            message={t('logEditor.spotPicker.noMatches')}
          />
        }
      />
    </SearchScreen>
  );
}
