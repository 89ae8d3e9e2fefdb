import type { explore as english } from '../en/explore';
import type { Translation } from '../translation';

export const explore: Translation<typeof english> = {
  searchPlaceholder: '포인트, 국가, 생물 검색',
  showList: '목록 보기',
  showMap: '지도 보기',
  spotNoun_other: '포인트',
  showSpots_other: '포인트 {{count}}곳 보기',
  onlyResults: '{{criteria}}만 보기',
  empty: {
    title: '조건에 맞는 포인트가 없습니다',
    message: '다른 검색어를 입력하거나 필터를 줄여 보세요.',
    clear: '검색어와 필터 지우기',
  },
  map: {
    cluster: '포인트 {{spotCount}}곳 묶음',
    closeSpots: '이곳의 포인트',
    userPosition: '내 위치',
    listSpots_other: '{{count}}곳 목록 보기',
    clear: '지우기',
  },
  location: {
    locate: '내 위치 보기',
    deniedTitle: '위치 권한이 꺼져 있습니다',
    deniedMessage:
      '가까운 포인트를 보려면 설정에서 위치 권한을 허용해 주세요. 거리는 이 휴대폰 안에서 계산합니다.',
    unavailable:
      '위치를 찾지 못했습니다. 위치 서비스가 켜져 있는지 확인해 주세요.',
  },
  sort: {
    title: '정렬',
    current: '정렬: {{sort}}',
    relevance: '관련도순',
    distance: '가까운 순',
    name: '이름순',
    score: '점수 높은 순',
    rating: '평점 높은 순',
  },
  filters: {
    title: '필터',
    remove: '필터 해제: {{filter}}',
    reset: '초기화',
    difficulty: '난이도',
    activity: '활동',
    entry: '입수 방법',
    siteType: '지형',
    season: '시즌',
    inSeason: '지금이 시즌',
    depth: '최대 수심',
    temperature: '현재 수온',
    depthChip: '수심 {{range}}',
    temperatureChip: '수온 {{range}}',
  },
  range: {
    any: '전체',
    atLeast: '{{value}} 이상',
    atMost: '{{value}} 이하',
    min: '{{title}} 하한',
    max: '{{title}} 상한',
  },
  spot: {
    closed: '이번 달 입수 금지',
    distance: '거리 {{value}}',
    water: '수온 {{value}}',
    waves: '파고 {{value}}',
  },
  notice: {
    offline: '오프라인입니다. {{asOf}} 점수입니다.',
    outdated: '최신 점수가 아닙니다({{asOf}}).',
    offlineWithoutScores: '오프라인입니다. 다시 연결되면 점수가 표시됩니다.',
    unavailable: '지금은 바다 상태를 불러올 수 없습니다.',
  },
  months: {
    range: '{{first}}~{{last}}',
    wholeYear: '연중',
  },
};
