import type { media as english } from '../en/media';
import type { Translation } from '../translation';

export const media: Translation<typeof english> = {
  title: '照片和视频',
  add: '添加',
  addTitle: '添加照片或视频',
  limits: '{{itemCount}}/{{maxCount}} 项 · 视频最长 {{maxDurationS}} 秒',
  sources: {
    library: '从相册选择',
    photoCamera: '拍照',
    videoCamera: '录制视频',
  },
  names: {
    photo: '照片 {{position}}',
    video: '视频 {{position}}',
  },
  remove: {
    photo: '移除照片 {{position}}',
    video: '移除视频 {{position}}',
  },
  nameAndStatus: '{{name}}，{{status}}',
  itemCount_other: '{{count}} 项照片或视频',
  statuses: {
    pending: '等待上传',
    waitingForWifi: '等待连接 Wi-Fi',
    onOtherPhone: '仍在另一部手机上',
    uploading: '正在上传',
    uploaded: '已上传',
    failed: '上传失败',
    rejected: '文件无法上传',
    overQuota: '存储空间已满',
  },
  notices: {
    pending: '已保存在这部手机上，联网后会自动上传。',
    waitingForWifi: '已保存在这部手机上，连接 Wi-Fi 后会自动上传。',
    onOtherPhone: '请在另一部手机上打开 Sumbi 以完成上传。',
    failed: '上传未完成，文件仍保存在这部手机上。',
    rejected: '有文件无法读取。请重试，或编辑日志将其移除。',
    overQuota:
      '账号的 {{quotaGb}} GB 存储空间已满，文件仅保存在这部手机上。请删除部分照片或视频后重试。',
  },
  errors: {
    cameraDenied: '为日志拍摄照片和视频需要相机权限。',
    libraryDenied: '向日志添加照片需要相册权限。',
    cameraUnavailable: '相机不可用，请从相册选择。',
    unsupportedFormat: '有文件无法读取，未添加。视频须为 MP4 或 MOV 格式。',
    videoTooLong: '超过 {{maxDurationS}} 秒的视频未添加，请先在相册中剪辑。',
    photoTooLarge: '超过 {{maxPhotoSizeMb}} MB 的照片未添加。',
    videoTooLarge:
      '超过 {{maxVideoSizeMb}} MB 的视频未添加，请先在相册中剪辑。',
    tooMany: '每条日志的照片和视频最多 {{maxCount}} 项，其余未添加。',
    overLimit: '每条日志的照片和视频最多 {{maxCount}} 项，请移除一些后再保存。',
  },
  viewer: {
    position: '{{position}} / {{itemCount}}',
    previous: '上一个',
    next: '下一个',
    play: '播放视频',
    loadFailed: {
      photo: '照片加载失败，请检查网络。',
      video: '视频播放失败，请检查网络。',
    },
  },
  wifiOnly: {
    title: '仅通过 Wi-Fi 上传',
    subtitle: '仅限照片和视频，日志始终同步。',
  },
  progress: '{{percent}}%',
};
