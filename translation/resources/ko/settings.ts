import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: '설정',
  language: '언어',
  units: '단위',
  unitSystems: {
    metric: '미터법(m, °C)',
    imperial: '야드파운드법(ft, °F)',
  },
  homeHemisphere: '거주 반구',
  sections: {
    general: '일반',
    account: '계정',
  },
  priorDives: {
    title: '이전 다이빙 횟수',
    explanation:
      '이전 로그북의 번호를 이어서 매깁니다. 로그 번호만 바뀌며 통계와 업적에는 반영되지 않습니다.',
    label: '다이빙 횟수',
    hint: '첫 로그는 {{number}}번이 됩니다.',
    invalid: '0부터 {{max}}까지의 정수를 입력해 주세요.',
  },
  signOut: {
    title: '로그아웃',
    synced: {
      title: '이 휴대폰에서 로그아웃할까요?',
      message:
        '로그북은 계정에 그대로 남고 이 휴대폰에서만 지워집니다. 다시 로그인하려면 인터넷 연결이 필요합니다.',
      confirm: '로그아웃',
    },
    unsynced: {
      title: '동기화하지 않고 로그아웃할까요?',
      message_other:
        '변경 사항 {{count, number}}건이 이 휴대폰에만 있습니다. 로그아웃하면 삭제됩니다.',
      confirm: '삭제하고 로그아웃',
    },
  },
  deleteAccount: {
    title: '계정 삭제',
    warning: '되돌릴 수 없습니다',
    consequences:
      '다이빙 로그, 사진과 동영상, 즐겨찾기, 나의 포인트, 컬렉션, 업적이 숨비에서 즉시 삭제되고, 다른 휴대폰에서도 다음 연결 때 삭제됩니다.\n\n작성한 리뷰는 ‘탈퇴한 다이버’의 글로 남습니다.',
    confirmationWord: '삭제',
    label: '확인 문구 ‘{{word}}’ 입력',
    submit: '계정 영구 삭제',
    deleted: '계정이 삭제되었습니다.',
  },
};
