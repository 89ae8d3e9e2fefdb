import type { ImportPlan } from '@sumbi/models/import';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADII } from '../../stylesheets/theme';
import { Text, Touchable, useFormatter } from '../common';

export const PREVIEW_TABS = ['newDives', 'duplicates', 'errors'] as const;
export type PreviewTab = (typeof PREVIEW_TABS)[number];

interface PreviewTabsProps {
  plan: ImportPlan;
  selectedTab: PreviewTab;
  onChange(tab: PreviewTab): void;
}

export function PreviewTabs({ plan, selectedTab, onChange }: PreviewTabsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatter();

  return (
    <View role="tablist" style={styles.tabs}>
      {PREVIEW_TABS.map(tab => {
        const isSelected = tab === selectedTab;
        const count = plan[tab].length;
        const countColor = tab === 'errors' && count > 0 ? 'error' : 'text';
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text
              variant="figure"
              color={isSelected ? 'onPrimary' : countColor}
            >
              {formatNumber(count)}
            </Text>
            <Text
              variant="caption"
              align="center"
              color={isSelected ? 'onPrimary' : 'accent'}
            >
              {t(`importExport.preview.${tab}.label`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tabs: { flexDirection: 'row', gap: 8 },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: RADII.medium,
    backgroundColor: colors.surface,
  },
  selectedTab: { backgroundColor: colors.control },
}));
