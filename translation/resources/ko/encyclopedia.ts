import type { encyclopedia as english } from '../en/encyclopedia';
import type { Translation } from '../translation';

export const encyclopedia: Translation<typeof english> = {
  search: '해양 생물 검색',
  allCategories: '전체',
  categories: {
    fish: '어류',
    cephalopod: '두족류',
    crustacean: '갑각류',
    mammal: '포유류',
    reptile: '파충류',
    coral: '산호',
    other: '기타 생물',
  },
  collectedSpecies: '{{name}}, 수집됨',
  uncollectedSpecies: '{{name}}, 미수집',
  progress: '{{totalCount, number}}종 중 {{collectedCount, number}}종 수집',
  progressAfterCount: '/ {{totalCount, number}}종 수집',
  sort: {
    title: '정렬',
    spotCount: '흔한 순',
    name: '이름순',
    size: '큰 순',
  },
  noMatches: {
    title: '검색 결과가 없습니다',
    message: '더 짧은 이름이나 다른 언어의 이름, 학명으로 검색해 보세요.',
    otherCategories: '다른 분류에 검색 결과가 있습니다.',
    searchAll: '모든 분류에서 검색',
    showAll: '모든 생물 보기',
  },
  missing: {
    title: '생물을 찾을 수 없습니다',
    message: '더 이상 도감에 없는 생물입니다.',
  },
  category: '분류',
  size: '크기',
  maxSize: '최대 {{size}}',
  hazards: {
    venomousSpines: '독가시가 있습니다. 손을 짚거나 발을 디딜 때 조심하세요.',
    venomousBite:
      '물리면 독이 퍼집니다. 절대 만지지 말고, 물렸다면 즉시 응급 치료를 받으세요.',
    sting: '닿으면 쏘입니다. 피부를 가리고 만지지 마세요.',
    bite: '물 수 있습니다. 거리를 두고, 먹이를 주거나 몰아붙이지 마세요.',
    sharpSpines: '날카로운 가시에 다칠 수 있습니다. 만지지 마세요.',
    toxic: '독이 있습니다. 절대 먹거나 만지지 마세요.',
    largeAnimal: '크고 힘이 셉니다. 충분히 거리를 두고 꼬리 근처를 피하세요.',
  },
  spots: {
    title: '만날 수 있는 포인트',
    showOnMap: '지도에서 보기',
    sort: {
      distance: '가까운 순',
      score: '점수 높은 순',
    },
    locate: '가까운 순 정렬',
    empty: '아직 이 생물이 등록된 포인트가 없습니다.',
  },
  sightings: {
    title: '만난 기록',
    first: '첫 만남',
    marked: '만남 표시됨',
    mark: '만남 표시하기',
    unmark: '표시 해제',
    showMore: '로그 더 보기',
  },
  collection: {
    title: '컬렉션',
    sightings: '첫 만남 기록',
    empty: {
      title: '컬렉션을 시작해 보세요',
      message: '만난 생물을 로그에 추가하거나 도감에서 표시해 보세요.',
    },
    seeAll: '모두 보기',
  },
  open: '도감 열기',
};
