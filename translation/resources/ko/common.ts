import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english> = {
  tabs: {
    Explore: '탐색',
    Encyclopedia: '도감',
    Logbook: '로그북',
    Profile: '프로필',
  },
  back: '뒤로',
  cancel: '취소',
  clearSearch: '검색어 지우기',
  close: '닫기',
  delete: '삭제',
  done: '완료',
  edit: '수정',
  openSettings: '설정 열기',
  retry: '다시 시도',
  save: '저장',
  seeAll: '모두 보기',
  signIn: '로그인',
  today: '오늘',
  minutes: '{{minutes}}분',
  hours: '{{hours}}시간',
  hoursAndMinutes: '{{hours}}시간 {{minutes}}분',
  regionAndCountry: '{{country}} {{region}}',
  errors: {
    networkError: '연결할 수 없습니다. 네트워크를 확인하고 다시 시도해 주세요.',
    rateLimited: '시도 횟수가 너무 많습니다. 잠시 후 다시 시도해 주세요.',
    server: '지금은 처리할 수 없습니다. 잠시 후 다시 시도해 주세요.',
    unexpected:
      '처리하지 못했습니다. 휴대폰의 저장 공간을 확인하고 다시 시도해 주세요.',
  },
  discardChanges: {
    title: '변경 사항을 버릴까요?',
    message: '입력한 내용이 아직 저장되지 않았습니다.',
    confirm: '버리기',
    cancel: '계속 작성',
  },
  crash: {
    title: '문제가 발생했습니다',
    message: '저장한 내용은 이 휴대폰에 그대로 있습니다.',
    restart: '숨비 다시 시작',
  },
  fieldErrors: {
    required: '필수 항목입니다.',
    invalid: '입력한 내용을 확인해 주세요.',
    invalidCharacter:
      '저장할 수 없는 문자가 있습니다. 붙여 넣지 말고 직접 입력해 주세요.',
    notANumber: '18.5처럼 숫자로 입력해 주세요.',
    outOfRange: '입력 범위: {{range}}',
    tooLong: '{{maxLength, number}}자 이내로 입력해 주세요.',
  },
};
