import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: '設定',
  language: '言語',
  units: '単位',
  unitSystems: {
    metric: 'メートル法 (m, °C)',
    imperial: 'ヤード法 (ft, °F)',
  },
  homeHemisphere: 'お住まいの半球',
};
