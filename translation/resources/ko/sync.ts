import type { sync as english } from '../en/sync';
import type { Translation } from '../translation';

export const sync: Translation<typeof english> = {
  title: '동기화',
  syncNow: '지금 동기화',
  lastSynced: '마지막 동기화: {{time}}',
  neverSynced: '이 휴대폰에서 아직 동기화를 마치지 못했습니다',
  firstSyncIncomplete:
    '이 휴대폰이 동기화되면 계정에 저장한 내용이 여기에 표시됩니다.',
  status: {
    idle: {
      title: '최신 상태입니다',
      message:
        '변경 사항은 계정에 저장되고 다른 휴대폰에도 자동으로 반영됩니다.',
    },
    syncing: {
      title: '동기화 중…',
      message:
        '변경 사항을 주고받고 있습니다. 그동안에도 앱을 계속 사용할 수 있습니다.',
    },
    offline: {
      title: '오프라인',
      message: '저장한 내용은 이 휴대폰에 보관되며 다시 연결되면 동기화됩니다.',
    },
    failed: {
      title: '지금은 동기화할 수 없습니다',
      message:
        '저장한 내용은 이 휴대폰에 그대로 있습니다. 자동으로 다시 시도합니다.',
    },
    expired: {
      title: '다시 로그인해 주세요',
      message:
        '로그인이 만료되었습니다. 저장한 내용은 이 휴대폰에 그대로 있습니다.',
    },
  },
  notice: {
    details: '자세히',
    expired: '다시 로그인할 때까지 동기화가 중지됩니다',
    pendingCount_other: '변경 사항 {{count, number}}건 동기화 대기 중',
  },
  needsAttention: '확인 필요',
  errorCount_other: '변경 사항 {{count, number}}건 확인 필요',
  errorsKept:
    '계정에 저장하지 못한 내용은 처리할 때까지 이 휴대폰에 보관됩니다.',
  pending: {
    title: '동기화 대기 중',
    removedRecord: '{{name}}(삭제됨)',
    deletion: '이 휴대폰에서 삭제한 항목',
    remaining: '외 {{remainingCount, number}}건',
    uploadCount_other: '업로드할 사진·동영상 {{count}}개',
  },
  recordTypes: {
    profile_other: '프로필과 설정',
    favorite_other: '즐겨찾기',
    review_other: '리뷰',
    seenSpecies_other: '만난 생물',
    achievementUnlock_other: '업적',
    mySpot_other: '나의 포인트',
    diveLog_other: '다이빙 로그',
    mediaItem_other: '사진·동영상',
  },
  causes: {
    futureDate:
      '다이빙 일시가 미래로 되어 있습니다. 일시와 휴대폰 시계를 확인해 주세요.',
    invalid: '저장할 수 없는 내용이 있습니다.',
    deleted: '수정한 내용이 동기화되기 전에 다른 휴대폰에서 삭제되었습니다.',
    logDeleted: '이 파일을 첨부한 로그가 삭제되었습니다.',
    notInCatalog: '숨비에서 더 이상 제공하지 않는 항목입니다.',
    accountLimit:
      '계정 한도인 {{maxRecordCount, number}}개에 도달했습니다. 일부를 삭제한 뒤 다시 시도해 주세요.',
    mediaLimit:
      '이 로그에는 이미 사진·동영상이 {{maxMediaCount}}개 있습니다. 하나를 삭제한 뒤 다시 시도해 주세요.',
  },
  actions: {
    correct: '수정',
    saveAsNew: '새로 저장',
    retry: '다시 시도',
  },
  resubmitted: '저장했습니다. 다음 동기화 때 전송됩니다.',
  discard: {
    open: '버리기',
    title: '변경 사항을 버릴까요?',
    edit: '수정한 내용은 사라지고 계정에 저장된 내용은 유지됩니다.',
    onlyCopy: '이 휴대폰에만 있는 내용이라 되돌릴 수 없습니다.',
    confirm: '버리기',
  },
};
