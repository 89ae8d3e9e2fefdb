import type { importExport as english } from '../en/import-export';
import type { Translation } from '../translation';

export const importExport: Translation<typeof english> = {
  title: '가져오기·내보내기',
  unknownSpot: '알 수 없는 포인트',
  syncIncomplete:
    '이 휴대폰에 로그북을 모두 내려받으면 가져오기와 내보내기를 사용할 수 있습니다.',
  lastImport_other: '로그 {{count, number}}개를 가져왔습니다',
  import: {
    title: '이전 로그북 가져오기',
    message:
      '다른 앱, 다이브 컴퓨터 프로그램 또는 스프레드시트에서 로그를 내보낸 뒤 그 파일을 선택해 주세요. 저장하기 전에 미리 확인할 수 있습니다.',
    chooseFile: '파일 선택',
  },
  fileErrors: {
    tooLarge:
      '파일이 {{maxSizeMb}}MB보다 큽니다. 로그를 여러 파일로 나누어 내보내 주세요.',
    notUtf8:
      'UTF-8 텍스트 파일이 아닙니다. 스프레드시트에서는 ‘다른 이름으로 저장’에서 ‘CSV UTF-8’을 선택하고, 다이빙 앱에서는 UDDF로 내보내 주세요.',
    unsupportedFormat:
      '로그북 파일이 아닌 것 같습니다. UDDF, Subsurface 또는 CSV 파일을 선택해 주세요.',
    malformed:
      '파일이 {{row}}행 부근에서 잘렸거나 손상되어 가져오지 않았습니다. 다시 내보내 주세요.',
    noDives: '이 파일에는 로그가 없습니다. 다른 파일을 선택해 주세요.',
    tooManyDives:
      '이 파일을 가져오면 로그북 한도인 {{maxCount, number}}개를 넘습니다. 로그 수를 줄여 내보내 주세요.',
  },
  progress: {
    reading: '로그북을 읽는 중…',
    saving: '로그를 저장하는 중…',
  },
  columns: {
    title: '표 확인',
    section: '열',
    hint: '{{totalCount}}개 중 {{mappedCount}}개를 가져옵니다. 열을 눌러 항목을 바꿀 수 있습니다.',
    untitled: '{{number}}번째 열',
    ignored: '가져오지 않음',
    ignoredHeaders: '가져오지 않는 열: {{headers}}',
    missing: '‘{{field}}’에 해당하는 열을 선택해 주세요.',
    unanswered_other: '계속하려면 질문 {{count}}개에 답해 주세요.',
    continue: '로그 미리 보기',
  },
  questions: {
    dateOrder: '‘{{example}}’의 날짜는 언제인가요?',
    depth: '수심·시야 ‘{{example}}’의 단위는 무엇인가요?',
    temperature: '수온 ‘{{example}}’의 단위는 무엇인가요?',
    weight: '웨이트 ‘{{example}}’의 단위는 무엇인가요?',
    pressure: '압력 ‘{{example}}’의 단위는 무엇인가요?',
    duration: '잠수 시간 ‘{{example}}’의 단위는 무엇인가요?',
    clockDuration: '잠수 시간 ‘{{example}}’에서 첫 숫자의 단위는 무엇인가요?',
  },
  answers: {
    DMY: '일/월/연',
    MDY: '월/일/연',
    YMD: '연/월/일',
    h: '시간',
    min: '분',
    s: '초',
  },
  fields: {
    date: '날짜',
    time: '입수 시각',
    endTime: '출수 시각',
    dateTime: '날짜와 시각',
    spotName: '포인트',
    location: '장소',
    country: '국가·지역',
    maxDepthM: '최대 수심',
    avgDepthM: '평균 수심',
    durationMin: '잠수 시간',
    waterTempC: '수온',
    visibilityM: '시야',
    activity: '활동',
    buddy: '버디',
    notes: '메모',
    suit: '슈트',
    weightsKg: '웨이트',
    tankL: '탱크',
    startPressureBar: '시작 압력',
    endPressureBar: '종료 압력',
    oxygenPercent: '산소 농도',
    gear: '장비',
    coordinates: '좌표',
    lat: '위도',
    lon: '경도',
    spotId: '숨비 포인트',
    speciesIds: '만난 생물',
    depthProfile: '수심 프로파일',
    createdAt: '작성 일시',
    updatedAt: '수정 일시',
  },
  preview: {
    title: '가져올 준비가 되었습니다',
    nothingNew: '새로 가져올 로그가 없습니다',
    row: '행',
    mySpot: '나의 포인트',
    newDives: {
      label: '새 로그',
      hint: '가져온 뒤에도 되돌릴 수 있습니다.',
      empty: '이 파일에서 추가할 로그가 없습니다.',
    },
    duplicates: {
      label: '중복',
      hint: '이미 로그북에 있으므로 그대로 둡니다.',
      empty: '로그북과 겹치는 로그가 없습니다.',
    },
    errors: {
      label: '문제',
      hint: '이 내용도 가져오려면 파일을 고친 뒤 다시 선택해 주세요.',
      empty: '모든 항목을 읽었습니다.',
    },
    newSpots_other:
      '{{count, number}}곳을 나의 포인트에 추가합니다. 이름은 나중에 바꿀 수 있습니다.',
    save_other: '로그 {{count, number}}개 가져오기',
  },
  reasons: {
    invalid: '{{field}}: 읽을 수 없음',
    invalidTank: '탱크: 입방피트 대신 리터(12 L)나 이름(AL80)으로 적어 주세요',
    required: '{{field}}: 값 없음',
    tooSmall: '{{field}}: 값이 너무 작음',
    tooLarge: '{{field}}: 값이 너무 큼',
    tooLong: '{{field}}: 글자 수 초과',
    futureDate: '미래 날짜입니다',
    exceedsMaxDepth: '평균 수심이 최대 수심보다 깊습니다',
    exceedsStartPressure: '종료 압력이 시작 압력보다 높습니다',
    plannedDive: '실제 기록이 아닌 다이빙 계획입니다',
    extraCells: '머리글보다 칸이 많은 행입니다',
    missingCells: '파일이 이 행에서 잘렸습니다',
  },
  outcomes: {
    skipped: '이 행은 건너뜁니다.',
    omitted: '이 값만 빼고 가져옵니다.',
    shortened: '넘치는 글자는 잘라서 가져옵니다.',
  },
  undo: {
    action: '되돌리기',
    title: '가져오기를 되돌릴까요?',
    message:
      '가져온 로그와 그 로그에서만 쓰는 나의 포인트를 삭제합니다. 다른 로그는 그대로 남습니다.',
    changed_other:
      '이 중 {{count, number}}개는 가져온 뒤 수정했거나 사진·동영상을 추가했습니다.',
    remove_other: '로그 {{count, number}}개 삭제',
    removeUnchanged_other: '수정 안 한 {{count, number}}개만 삭제',
    removeAll: '수정한 로그도 모두 삭제',
    done_other: '로그 {{count, number}}개를 삭제했습니다',
  },
  export: {
    title: '로그북 내보내기',
    offer: '로그북 사본 보관하기',
    message_other:
      '로그 {{count, number}}개를 파일 하나로 저장합니다. 사진과 동영상은 포함되지 않습니다.',
    empty: '로그를 작성하면 여기에서 로그북을 내보낼 수 있습니다.',
    uddf: {
      action: 'UDDF로 내보내기',
      hint: '다른 다이빙 앱용',
      sizeWarning:
        '로그가 많아 UDDF 파일이 너무 커지면 숨비로 다시 가져오지 못할 수 있습니다. 백업은 CSV 파일로 보관해 주세요.',
    },
    csv: {
      action: 'CSV로 내보내기',
      hint: '스프레드시트용',
    },
  },
};
