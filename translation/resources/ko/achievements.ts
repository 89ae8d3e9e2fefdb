import type { achievements as english } from '../en/achievements';
import type { Translation } from '../translation';

export const achievements: Translation<typeof english> = {
  title: '업적',
  seeAll: '모두 보기',
  summary: '{{totalCount, number}}개 중 {{unlockedCount, number}}개 달성',
  unlocked: '달성',
  unlockedOn: '{{date}} 달성',
  unlockedBadge: '{{title}}, 달성',
  lockedBadge: '{{title}}, 미달성, {{progress}}',
  tiers: {
    bronze: '브론즈',
    silver: '실버',
    gold: '골드',
    pearl: '펄',
  },
  metrics: {
    dives: '다이빙 횟수',
    countries: '국가·지역',
    species: '해양 생물',
    maxDepth: '수심',
    bottomTimeMin: '잠수 시간',
    reviews: '리뷰',
    mySpots: '나의 포인트',
  },
  goals: {
    dives_other: '다이빙 {{count, number}}회 기록하기',
    countries_other: '국가·지역 {{count, number}}곳에서 다이빙하기',
    species_other: '생물 {{count, number}}종 수집하기',
    reviews_other: '포인트 {{count, number}}곳에 리뷰 남기기',
    mySpots_other: '나의 포인트 {{count, number}}곳 추가하기',
    maxDepth_other:
      '교육받은 범위 안에서 수심 {{count, number}} {{unit}} 다이빙 기록하기',
    bottomTimeMin_other: '총 잠수 시간 {{count, number}}시간 채우기',
  },
  toast: {
    single: '업적 달성',
    several: '업적 {{unlockedCount, number}}개 달성',
    dismiss: '알림 닫기',
  },
};
