import type { about as english } from '../en/about';
import type { Translation } from '../translation';

export const about: Translation<typeof english> = {
  title: '숨비 정보',
  nameOrigin: '제주 해녀가 물 위로 올라와 내쉬는 숨비소리에서 따온 이름입니다.',
  version: '버전 {{version}}',
  catalogTitle: '포인트 정보 안내',
  catalogNote:
    '설명, 수심, 난이도와 그림은 AI 모델이 작성한 것으로 실측 자료가 아닙니다. 위치와 생물은 아래 공개 자료에 기록이 있는 경우 대조했습니다. 다이빙 전에 반드시 현지 업체에 확인해 주세요.',
  creditsTitle: '자료 출처',
  creditRoles: {
    positions: '포인트 위치',
    positionsAndRanges: '포인트 위치와 생물 분포',
    species: '생물 이름과 분포',
    weather: '기상·해상 예보',
    tides: '조위 관측소',
    countries: '국가 이름과 경계',
  },
};
