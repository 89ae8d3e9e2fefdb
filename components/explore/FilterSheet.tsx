import {
  ACTIVITIES,
  DIFFICULTIES,
  ENTRY_TYPES,
  SITE_TYPES,
} from '@sumbi/models/catalog';
import { EMPTY_FILTERS } from '@sumbi/models/explore';
import { intersection, xor } from 'es-toolkit';
import { useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, ChipGroup, Sheet, Text, useAppStore } from '../common';
import { RangeFilter } from './RangeFilter';

function ChipSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <View>
      <Text variant="rowTitle" role="heading">
        {title}
      </Text>
      <ChipGroup>{children}</ChipGroup>
    </View>
  );
}

interface ChoiceFilterProps<Value> {
  title: string;
  options: readonly Value[];
  selection: Value[];
  getLabel(option: Value): string;
  onChange(selection: Value[]): void;
}

function ChoiceFilter<Value extends string>({
  title,
  options,
  selection,
  getLabel,
  onChange,
}: ChoiceFilterProps<Value>) {
  return (
    <ChipSection title={title}>
      {options.map(option => (
        <Chip
          key={option}
          label={getLabel(option)}
          icon={selection.includes(option) ? 'check' : undefined}
          isSelected={selection.includes(option)}
          onPress={() => onChange(xor(selection, [option]))}
        />
      ))}
    </ChipSection>
  );
}

function FilterControls() {
  const { t } = useTranslation();
  const spots = useAppStore('catalog', state => state.spots);
  const filters = useAppStore('explore', state => state.filters);
  const updateFilters = useAppStore('explore', state => state.updateFilters);
  const usedSiteTypes = useMemo(
    () =>
      intersection(
        SITE_TYPES,
        spots.flatMap(spot => spot.siteTypes),
      ),
    [spots],
  );

  return (
    <>
      <ChoiceFilter
        title={t('explore.filters.activity')}
        options={ACTIVITIES}
        selection={filters.activities}
        getLabel={option => t(`catalog.activities.${option}`)}
        onChange={activities => updateFilters({ activities })}
      />
      <ChoiceFilter
        title={t('explore.filters.difficulty')}
        options={DIFFICULTIES}
        selection={filters.difficulties}
        getLabel={option => t(`catalog.difficulties.${option}`)}
        onChange={difficulties => updateFilters({ difficulties })}
      />
      <RangeFilter
        measure="depth"
        range={filters.maxDepthRangeM}
        onChange={maxDepthRangeM => updateFilters({ maxDepthRangeM })}
      />
      <RangeFilter
        measure="temperature"
        range={filters.waterTempRangeC}
        onChange={waterTempRangeC => updateFilters({ waterTempRangeC })}
      />
      <ChipSection title={t('explore.filters.season')}>
        <Chip
          label={t('explore.filters.inSeason')}
          icon={filters.isInSeason ? 'check' : undefined}
          isSelected={filters.isInSeason}
          onPress={() => updateFilters({ isInSeason: !filters.isInSeason })}
        />
      </ChipSection>
      <ChoiceFilter
        title={t('explore.filters.entry')}
        options={ENTRY_TYPES}
        selection={filters.entryTypes}
        getLabel={option => t(`catalog.entryTypes.${option}`)}
        onChange={entryTypes => updateFilters({ entryTypes })}
      />
      <ChoiceFilter
        title={t('explore.filters.siteType')}
        options={usedSiteTypes}
        selection={filters.siteTypes}
        getLabel={option => t(`catalog.siteTypes.${option}`)}
        onChange={siteTypes => updateFilters({ siteTypes })}
      />
    </>
  );
}

interface FilterSheetProps {
  isOpen: boolean;
  resultCount: number;
  onClose(): void;
}

/** Each change applies at once, so closing the sheet in any way keeps it. */
export function FilterSheet({
  isOpen,
  resultCount,
  onClose,
}: FilterSheetProps) {
  const { t } = useTranslation();
  const updateFilters = useAppStore('explore', state => state.updateFilters);
  return (
    <Sheet
      isOpen={isOpen}
      title={t('explore.filters.title')}
      onClose={onClose}
      footer={
        <View style={styles.footer}>
          <Button
            variant="tonal"
            label={t('explore.filters.reset')}
            onPress={() => updateFilters(EMPTY_FILTERS)}
          />
          <Button
            label={t('explore.showSpots', { count: resultCount })}
            aria-live="polite"
            onPress={onClose}
            style={styles.showButton}
          />
        </View>
      }
    >
      <FilterControls />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: 8 },
  showButton: { flex: 1 },
});
