import type { stats as english } from '../en/stats';
import type { Translation } from '../translation';

export const stats: Translation<typeof english> = {
  title: '통계',
  seeAll: '전체 통계',
  allYears: '전체 기간',
  allActivities: '전체 활동',
  totals: {
    dives: '총 다이빙',
    bottomTime: '총 잠수 시간',
    deepest: '최대 수심',
    countries: '방문 국가·지역',
    species: '수집한 생물',
    spots: '포인트',
    achievements: '업적',
    days: '다이빙 일수',
  },
  figure: '{{label}}: {{value}}',
  values: {
    dives: '{{value, number}}회',
    countries: '{{value, number}}곳',
    species: '{{value, number}}종',
    spots: '{{value, number}}곳',
    achievements: '{{value, number}}개',
    days: '{{value, number}}일',
  },
  diveCount_other: '{{count, number}}회',
  priorDives_other:
    '이 로그북 이전의 다이빙 {{count, number}}회는 포함하지 않습니다.',
  byMonth: '월별 다이빙',
  allYearsCombined: '모든 연도 합산',
  byYear: '연도별 다이빙',
  byDepth: '최대 수심별 다이빙',
  records: {
    title: '개인 기록',
    deepest: '최대 수심',
    longest: '최장 잠수 시간',
    coldest: '최저 수온',
  },
  averages: {
    depth: '평균 최대 수심',
    duration: '평균 잠수 시간',
  },
  empty: {
    title: '아직 로그가 없습니다',
    message: '첫 로그를 남기면 차트와 개인 기록이 표시됩니다.',
    action: '다이빙 기록',
  },
};
