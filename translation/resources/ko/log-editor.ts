import type { logEditor as english } from '../en/log-editor';
import type { Translation } from '../translation';

export const logEditor: Translation<typeof english> = {
  newTitle: '새 로그',
  editTitle: '로그 수정',
  save: '로그 저장',
  date: '날짜',
  time: '입수 시각',
  pickerTitles: {
    date: '현지 날짜',
    time: '현지 시각',
  },
  minuteUnit: '분',
  details: '상세 정보(선택)',
  equipment: '장비',
  tankHint: '내부 용적 기준입니다. AL80(80 ft³)은 11.1 L입니다.',
  wetsuit: '{{thicknessMm}}mm 웻슈트',
  drysuit: '드라이슈트',
  addSpecies: '생물 추가',
  removeSpecies: '{{name}} 삭제',
  placeholders: {
    buddy: '여러 명은 쉼표로 구분',
    notes: '기억할 순간을 적어 보세요',
    gear: '컴퓨터, 카메라, 라이트…',
  },
  draftRestored: '작성 중이던 로그를 불러왔습니다.',
  startOver: '새로 쓰기',
  discardDraft: '작성 중인 로그를 버릴까요?',
  noMatches: '검색 결과가 없습니다',
  errors: {
    range: '{{min}}~{{max}} {{unit}}',
    wholeMinutes: '45처럼 정수로 입력해 주세요.',
    futureDate: '현지 기준으로 아직 오지 않은 시각입니다.',
    exceedsMaxDepth: '최대 수심보다 깊을 수 없습니다.',
    exceedsStartPressure: '시작 압력보다 높을 수 없습니다.',
    logbookFull:
      '로그는 {{maxCount, number}}개까지 저장할 수 있습니다. 하나를 삭제한 뒤 저장해 주세요.',
  },
  spotPicker: {
    title: '포인트 선택',
    search: '포인트 검색',
    recent: '최근',
    nearby: '주변',
    catalog: '전 세계',
    add: '나의 포인트 추가',
    addNamed: '나의 포인트에 ‘{{name}}’ 추가',
    noMatches: '나의 포인트에 추가해 보세요. 이름만 있으면 됩니다.',
  },
  speciesPicker: {
    title: '해양 생물',
    search: '생물 검색',
    local: '이 포인트의 생물',
    others: '도감의 생물',
    done: '완료({{selectedCount}})',
    noMatches: '다른 이름으로 검색하거나 메모에 적어 두세요.',
  },
};
