import type { favorites as english } from '../en/favorites';
import type { Translation } from '../translation';

export const favorites: Translation<typeof english> = {
  title: '즐겨찾기',
  add: '즐겨찾기에 추가',
  remove: '즐겨찾기 해제',
  recent: '최근 추가순',
  empty: {
    title: '아직 즐겨찾기가 없습니다',
    message:
      '포인트에서 하트를 누르면 7일 예보가 여기에 표시됩니다. 예보는 저장되어 신호가 없어도 볼 수 있습니다.',
    action: '포인트 둘러보기',
  },
};
