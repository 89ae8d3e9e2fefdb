import type { mySpots as english } from '../en/my-spots';
import type { Translation } from '../translation';

export const mySpots: Translation<typeof english> = {
  title: '나의 포인트',
  add: '포인트 추가',
  pinLabel: '{{name}}, 나의 포인트',
  diveCount_other: '다이빙 {{count, number}}회',
  depth: '최대 {{depth}}',
  noPosition: '위치 없음',
  noMatch: {
    title: '검색 결과가 없습니다',
    message: '다른 검색어를 입력해 보세요.',
  },
  list: {
    search: '이름, 국가, 메모 검색',
    emptyTitle: '나의 포인트를 모아 보세요',
    emptyMessage:
      '목록에 없는 하우스 리프, 채석장, 난파선을 추가하면 예보를 확인하고 다이빙을 기록할 수 있습니다. 나만 볼 수 있습니다.',
    offline: '오프라인입니다. 다시 연결되면 점수가 업데이트됩니다.',
    unavailable: '지금은 일부 점수를 불러올 수 없습니다.',
  },
  detail: {
    private: '나만 볼 수 있는 포인트',
    forecastScope:
      '파고와 수온은 가장 가까운 바다 기준이며 호수나 세노테에는 해당하지 않습니다.',
    addPositionMessage:
      '위치를 추가하면 현재 바다 상태와 7일 예보를 볼 수 있습니다.',
    addPosition: '위치 추가',
    delete: '포인트 삭제',
    deleteTitle: '이 포인트를 삭제할까요?',
    deleteMessage:
      '모든 휴대폰에서 삭제됩니다. 이곳에서 기록한 다이빙은 로그북에 남습니다.',
  },
  missing: {
    title: '삭제된 포인트입니다',
  },
  editor: {
    newTitle: '새 포인트',
    editTitle: '포인트 수정',
    rejected: '동기화되지 않은 내용입니다. 확인한 뒤 다시 저장해 주세요.',
    name: '이름',
    nameHint: '이름만 있으면 됩니다. 나머지는 나중에 입력해도 됩니다.',
    difficulty: '난이도',
    maxDepth: '최대 수심',
    activities: '활동',
    notes: '메모',
    notesPlaceholder: '입수 지점, 주차, 조류…',
  },
  position: {
    label: '좌표',
    hint: '위도, 경도 순서로 입력하거나 붙여 넣어 주세요.',
    readAs: '인식한 좌표: {{coordinates}}',
    chooseOnMap: '지도에서 선택',
    useLocation: '현재 위치 사용',
    deniedMessage:
      '지금 있는 곳을 포인트로 표시하려면 설정에서 위치 권한을 허용해 주세요.',
    mapHint: '핀이 포인트에 오도록 지도를 움직이세요.',
    confirm: '이 위치 사용',
    errors: {
      unrecognized:
        '33.2264, 126.5661 또는 33°13.58′N 126°33.97′E 형식으로 입력해 주세요.',
      singleCoordinate:
        '좌표가 하나만 인식됩니다. 위도와 경도 사이에 쉼표와 공백을 넣어 주세요.',
      ambiguousComma:
        '쉼표가 소수점인지 구분 기호인지 알 수 없습니다. 위도와 경도 사이에 쉼표와 공백을 넣어 주세요.',
      ambiguous:
        '{{first}}인지 {{second}}인지 알 수 없습니다. 위도 뒤에 N 또는 S, 경도 뒤에 E 또는 W를 붙여 주세요.',
      signAndDirection: '마이너스 부호와 방위 문자 중 하나만 사용해 주세요.',
      sameAxis: '하나에는 N 또는 S, 다른 하나에는 E 또는 W가 필요합니다.',
      minutesOutOfRange: '분과 초는 60보다 작아야 합니다.',
      longitudeFirst:
        '첫 번째 숫자가 위도 범위를 벗어납니다. 경도라면 순서를 바꿔 주세요.',
      outOfRange: '위도는 90°, 경도는 180°까지 입력할 수 있습니다.',
    },
  },
  country: {
    label: '국가·지역',
    none: '없음',
    search: '국가·지역 검색',
  },
};
