import type { stats as english } from '../en/stats';
import type { Translation } from '../translation';

export const stats: Translation<typeof english> = {
  title: '统计',
  seeAll: '全部统计',
  allYears: '全部时间',
  allActivities: '全部活动',
  totals: {
    dives: '潜水次数',
    bottomTime: '总潜水时长',
    deepest: '最大深度',
    countries: '到访国家/地区',
    species: '已收集生物',
    spots: '潜点',
    achievements: '成就',
    days: '潜水天数',
  },
  figure: '{{label}}：{{value}}',
  values: {
    dives: '{{value, number}}次',
    countries: '{{value, number}}个',
    species: '{{value, number}}种',
    spots: '{{value, number}}个',
    achievements: '{{value, number}}项',
    days: '{{value, number}}天',
  },
  diveCount_other: '{{count, number}} 潜',
  priorDives_other: '不含使用本日志之前的 {{count, number}} 次潜水。',
  byMonth: '每月潜水',
  allYearsCombined: '所有年份合计',
  byYear: '每年潜水',
  byDepth: '最大深度分布',
  records: {
    title: '个人纪录',
    deepest: '最深的一潜',
    longest: '最久的一潜',
    coldest: '最冷的一潜',
  },
  averages: {
    depth: '平均最大深度',
    duration: '平均时长',
  },
  empty: {
    title: '还没有潜水日志',
    message: '记录第一次潜水后，这里会显示图表和纪录。',
    action: '记录潜水',
  },
};
