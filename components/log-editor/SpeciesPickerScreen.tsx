import type { Species } from '@sumbi/models/catalog';
import { compact, difference, xor } from 'es-toolkit';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  List,
  ListHeading,
  SearchScreen,
  useAppStore,
} from '../common';
import type { ScreenProps } from '../navigation';
import { useSpeciesSearch } from '../species';
import { useSendSelection } from './picker-selection';
import { createSectionItems, SECTION_LIST_PROPS } from './picker-sections';
import { SpeciesOption } from './SpeciesOption';

/** The matches of `query` in two sections: the species of the spot, then the others. */
function useSpeciesItems(spotId: string | undefined, query: string) {
  const { t } = useTranslation();
  const species = useAppStore('catalog', state => state.species);
  const speciesById = useAppStore('catalog', state => state.speciesById);
  const spot = useAppStore('catalog', state =>
    state.spotsById.get(spotId ?? ''),
  );
  const localSpecies = useMemo(
    () => compact((spot?.speciesIds ?? []).map(id => speciesById.get(id))),
    [spot, speciesById],
  );
  const otherSpecies = useMemo(
    () => difference(species, localSpecies),
    [species, localSpecies],
  );
  const localMatches = useSpeciesSearch(localSpecies, query);
  const otherMatches = useSpeciesSearch(otherSpecies, query);
  return [
    ...createSectionItems(t('logEditor.speciesPicker.local'), localMatches),
    ...createSectionItems(t('logEditor.speciesPicker.others'), otherMatches),
  ];
}

/** Each press reaches the editor at once, so leaving by the back button loses nothing. */
export function SpeciesPickerScreen({
  navigation,
  route,
}: ScreenProps<'SpeciesPicker'>) {
  const { t } = useTranslation();
  const sendSelection = useSendSelection(route.params.editorKey);
  const [selectedIds, setSelectedIds] = useState(route.params.speciesIds);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const items = useSpeciesItems(route.params.spotId, deferredQuery);

  function toggleSpecies({ id }: Species): void {
    const speciesIds = xor(selectedIds, [id]);
    setSelectedIds(speciesIds);
    sendSelection({ speciesIds });
  }

  const doneLabel =
    selectedIds.length === 0
      ? t('common.done')
      : t('logEditor.speciesPicker.done', {
          selectedCount: selectedIds.length,
        });

  return (
    <SearchScreen
      query={query}
      placeholder={t('logEditor.speciesPicker.search')}
      onChangeQuery={setQuery}
      footer={<Button label={doneLabel} onPress={() => navigation.goBack()} />}
    >
      <List
        {...SECTION_LIST_PROPS}
        scrollResetKey={deferredQuery}
        data={items}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <ListHeading title={item} />
          ) : (
            <SpeciesOption
              species={item}
              isSelected={selectedIds.includes(item.id)}
              onPress={() => toggleSpecies(item)}
            />
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="fish-off"
            title={t('logEditor.noMatches')}
            message={t('logEditor.speciesPicker.noMatches')}
          />
        }
      />
    </SearchScreen>
  );
}
