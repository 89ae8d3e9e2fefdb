import type { spotDetail as english } from '../en/spot-detail';
import type { Translation } from '../translation';

export const spotDetail: Translation<typeof english> = {
  about: '포인트 소개',
  activities: '활동',
  siteTypes: '지형',
  approximate: '대략적인 위치입니다',
  copyCoordinates: '좌표 복사',
  coordinatesCopied: '좌표를 복사했습니다',
  guideNote: '수심과 난이도는 참고용입니다. 현지 다이빙 숍에 확인해 주세요.',
  bestMonths: '추천 시기',
  closedMonths: '입수 금지 기간: {{months}}',
  closedNow: '지금은 입수 금지 기간({{months}})입니다.',
  species: '만날 수 있는 생물',
  location: '위치',
  nearbySpots: '주변 포인트',
  missing: {
    title: '더 이상 제공되지 않는 포인트입니다',
    message: '이곳에서 기록한 다이빙은 로그북에 그대로 남아 있습니다.',
    action: '다른 포인트 둘러보기',
  },
};
