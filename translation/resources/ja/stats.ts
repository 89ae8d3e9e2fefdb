import type { stats as english } from '../en/stats';
import type { Translation } from '../translation';

export const stats: Translation<typeof english> = {
  title: '統計',
  seeAll: 'すべての統計',
  allYears: '全期間',
  allActivities: 'すべての種目',
  totals: {
    dives: '総本数',
    bottomTime: '総潜水時間',
    deepest: '最大水深',
    countries: '訪問国・地域',
    species: '生き物',
    spots: 'ポイント',
    achievements: '実績',
    days: '潜った日数',
  },
  figure: '{{label}}：{{value}}',
  values: {
    dives: '{{value, number}}本',
    countries: '{{value, number}}',
    species: '{{value, number}}種',
    spots: '{{value, number}}か所',
    achievements: '{{value, number}}個',
    days: '{{value, number}}日',
  },
  diveCount_other: '{{count, number}}本',
  priorDives_other: 'このログブック以前の{{count, number}}本は含みません。',
  byMonth: '月別の本数',
  allYearsCombined: 'すべての年の合計',
  byYear: '年別の本数',
  byDepth: '最大水深別の本数',
  records: {
    title: '自己記録',
    deepest: '最大水深',
    longest: '最長潜水時間',
    coldest: '最低水温',
  },
  averages: {
    depth: '平均最大水深',
    duration: '平均潜水時間',
  },
  empty: {
    title: 'まだログがありません',
    message: '最初のダイビングを記録すると、グラフと自己記録が表示されます。',
    action: 'ログをつける',
  },
};
