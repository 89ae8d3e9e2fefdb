import type { media as english } from '../en/media';
import type { Translation } from '../translation';

export const media: Translation<typeof english> = {
  title: '写真と動画',
  add: '追加',
  addTitle: '写真や動画を追加',
  limits: '{{itemCount}}/{{maxCount}}件 · 動画は{{maxDurationS}}秒まで',
  sources: {
    library: 'ライブラリから選ぶ',
    photoCamera: '写真を撮る',
    videoCamera: '動画を撮る',
  },
  names: {
    photo: '写真{{position}}',
    video: '動画{{position}}',
  },
  remove: {
    photo: '写真{{position}}を削除',
    video: '動画{{position}}を削除',
  },
  nameAndStatus: '{{name}}、{{status}}',
  itemCount_other: '写真・動画{{count}}件',
  statuses: {
    pending: 'アップロード待ち',
    waitingForWifi: 'Wi-Fi接続待ち',
    onOtherPhone: '別の端末から未送信',
    uploading: 'アップロード中',
    uploaded: 'アップロード済み',
    failed: 'アップロード失敗',
    rejected: 'アップロードできないファイル',
    overQuota: '保存容量不足',
  },
  notices: {
    pending: 'この端末に保存しました。接続でき次第アップロードします。',
    waitingForWifi:
      'この端末に保存しました。Wi-Fiに接続するとアップロードします。',
    onOtherPhone:
      'アップロードを完了するには、別の端末でスンビを開いてください。',
    failed:
      'アップロードが完了しませんでした。ファイルはこの端末に残っています。',
    rejected:
      '読み込めないファイルがあります。再試行するか、ログを編集して削除してください。',
    overQuota:
      'アカウントの保存容量（{{quotaGb}}GB）がいっぱいのため、ファイルはこの端末にのみ保存されています。写真や動画を一部削除してから再試行してください。',
  },
  errors: {
    cameraDenied:
      'ログ用の写真や動画を撮るには、カメラへのアクセスが必要です。',
    libraryDenied: 'ログに写真を追加するには、写真へのアクセスが必要です。',
    cameraUnavailable: 'カメラを使用できません。ライブラリから選んでください。',
    unsupportedFormat:
      '読み込めないファイルは追加されませんでした。動画はMP4とMOVに対応しています。',
    videoTooLong:
      '{{maxDurationS}}秒を超える動画は追加されませんでした。写真アプリで短くしてください。',
    photoTooLarge: '{{maxPhotoSizeMb}}MBを超える写真は追加されませんでした。',
    videoTooLarge:
      '{{maxVideoSizeMb}}MBを超える動画は追加されませんでした。写真アプリで短くしてください。',
    tooMany:
      '写真と動画はログ1本につき{{maxCount}}件までのため、残りは追加されませんでした。',
    overLimit:
      '写真と動画はログ1本につき{{maxCount}}件までです。減らしてから保存してください。',
  },
  viewer: {
    position: '{{position}} / {{itemCount}}',
    previous: '前へ',
    next: '次へ',
    play: '動画を再生',
    loadFailed: {
      photo: '写真を読み込めませんでした。通信状況を確認してください。',
      video: '動画を再生できませんでした。通信状況を確認してください。',
    },
  },
  wifiOnly: {
    title: 'Wi-Fi接続時のみアップロード',
    subtitle: '写真と動画が対象です。ログは常に同期されます。',
  },
  progress: '{{percent}}%',
};
