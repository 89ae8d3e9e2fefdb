import type { media as english } from '../en/media';
import type { Translation } from '../translation';

export const media: Translation<typeof english> = {
  title: '사진과 동영상',
  add: '추가',
  addTitle: '사진 또는 동영상 추가',
  limits: '{{itemCount}}/{{maxCount}}개 · 동영상은 {{maxDurationS}}초까지',
  sources: {
    library: '앨범에서 선택',
    photoCamera: '사진 촬영',
    videoCamera: '동영상 촬영',
  },
  names: {
    photo: '사진 {{position}}',
    video: '동영상 {{position}}',
  },
  remove: {
    photo: '사진 {{position}} 삭제',
    video: '동영상 {{position}} 삭제',
  },
  nameAndStatus: '{{name}}, {{status}}',
  itemCount_other: '사진·동영상 {{count}}개',
  statuses: {
    pending: '업로드 대기 중',
    waitingForWifi: 'Wi-Fi 연결 대기 중',
    onOtherPhone: '아직 다른 휴대폰에 있음',
    uploading: '업로드 중',
    uploaded: '업로드 완료',
    failed: '업로드 실패',
    rejected: '업로드할 수 없는 파일',
    overQuota: '저장 공간 부족',
  },
  notices: {
    pending: '이 휴대폰에 저장했습니다. 연결되는 대로 업로드합니다.',
    waitingForWifi: '이 휴대폰에 저장했습니다. Wi-Fi에 연결되면 업로드합니다.',
    onOtherPhone: '업로드를 마치려면 다른 휴대폰에서 숨비를 열어 주세요.',
    failed: '업로드를 마치지 못했습니다. 파일은 이 휴대폰에 남아 있습니다.',
    rejected:
      '읽을 수 없는 파일이 있습니다. 다시 시도하거나 로그 수정 화면에서 파일을 삭제해 주세요.',
    overQuota:
      '계정 저장 공간({{quotaGb}}GB)이 가득 차서 파일이 이 휴대폰에만 있습니다. 사진이나 동영상을 일부 삭제한 뒤 다시 시도해 주세요.',
  },
  errors: {
    cameraDenied:
      '로그에 넣을 사진과 동영상을 촬영하려면 카메라 접근 권한이 필요합니다.',
    libraryDenied: '로그에 사진을 추가하려면 사진 접근 권한이 필요합니다.',
    cameraUnavailable: '카메라를 사용할 수 없습니다. 앨범에서 선택해 주세요.',
    unsupportedFormat:
      '읽을 수 없는 파일은 제외했습니다. 동영상은 MP4 또는 MOV만 가능합니다.',
    videoTooLong:
      '{{maxDurationS}}초가 넘는 동영상은 제외했습니다. 사진 앱에서 먼저 잘라 주세요.',
    photoTooLarge: '{{maxPhotoSizeMb}}MB가 넘는 사진은 제외했습니다.',
    videoTooLarge:
      '{{maxVideoSizeMb}}MB가 넘는 동영상은 제외했습니다. 사진 앱에서 먼저 잘라 주세요.',
    tooMany:
      '사진과 동영상은 로그당 {{maxCount}}개까지여서 나머지는 제외했습니다.',
    overLimit:
      '사진과 동영상은 로그당 {{maxCount}}개까지입니다. 일부를 삭제한 뒤 저장해 주세요.',
  },
  viewer: {
    position: '{{position}} / {{itemCount}}',
    previous: '이전',
    next: '다음',
    play: '동영상 재생',
    loadFailed: {
      photo: '사진을 불러오지 못했습니다. 연결 상태를 확인해 주세요.',
      video: '동영상을 재생하지 못했습니다. 연결 상태를 확인해 주세요.',
    },
  },
  wifiOnly: {
    title: 'Wi-Fi에서만 업로드',
    subtitle: '사진과 동영상에만 적용됩니다. 로그는 항상 동기화됩니다.',
  },
  progress: '{{percent}}%',
};
