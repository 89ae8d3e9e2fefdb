import type { recommendations as english } from '../en/recommendations';
import type { Translation } from '../translation';

export const recommendations: Translation<typeof english> = {
  title: '추천 포인트',
  tabs: {
    today: '오늘',
    season: '시즌',
  },
  scopes: {
    nearby: '{{radius}} 이내',
    worldwide: '전 세계',
  },
  bestNow: '지금 가장 좋은 곳',
  bestOnDate: '{{date}} 추천',
  noneNearby:
    '{{radius}} 이내에 추천할 포인트가 없어 전 세계 순위를 보여 드립니다.',
  locating: '현재 위치를 찾는 중…',
  emptyDay: {
    title: '추천에 쓸 예보가 없습니다',
    message: '시즌별 추천은 예보 없이도 볼 수 있습니다.',
    action: '시즌 추천 보기',
  },
  unsuitableDay: {
    title: '추천할 포인트가 없습니다',
    message:
      '바다가 위험하거나 예보가 없거나 입수 금지 기간입니다. 다른 날을 선택해 보세요.',
  },
  bestInMonth: '{{month}}에 가장 좋은 곳',
  bestMonths: '추천 시기: {{months}}',
  emptySeason: {
    title: '지금 시즌인 포인트가 없습니다',
    message: '다른 반구를 선택해 보세요.',
  },
};
