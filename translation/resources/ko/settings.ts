import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: '설정',
  language: '언어',
  units: '단위',
  unitSystems: {
    metric: '미터법 (m, °C)',
    imperial: '야드파운드법 (ft, °F)',
  },
  homeHemisphere: '거주 반구',
};
