import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english> = {
  tabs: {
    Explore: '探索',
    Encyclopedia: '图鉴',
    Logbook: '日志',
    Profile: '我的',
  },
  back: '返回',
  cancel: '取消',
  clearSearch: '清除搜索',
  close: '关闭',
  delete: '删除',
  done: '完成',
  edit: '编辑',
  openSettings: '打开设置',
  retry: '重试',
  save: '保存',
  seeAll: '查看全部',
  signIn: '登录',
  today: '今天',
  minutes: '{{minutes}}分钟',
  hours: '{{hours}}小时',
  hoursAndMinutes: '{{hours}}小时{{minutes}}分钟',
  regionAndCountry: '{{country}} · {{region}}',
  errors: {
    networkError: '无法连接，请检查网络后重试。',
    rateLimited: '尝试次数过多，请稍后再试。',
    server: '暂时无法处理，请稍后再试。',
    unexpected: '操作失败，请检查手机存储空间后重试。',
  },
  discardChanges: {
    title: '放弃更改？',
    message: '你输入的内容尚未保存。',
    confirm: '放弃',
    cancel: '继续编辑',
  },
  crash: {
    title: '出了点问题',
    message: '你保存的内容仍在这部手机上。',
    restart: '重新启动 Sumbi',
  },
  fieldErrors: {
    required: '此项必填。',
    invalid: '请检查输入的内容。',
    invalidCharacter: '含有无法保存的字符，请手动重新输入。',
    notANumber: '请输入数字，例如 18.5。',
    outOfRange: '允许范围：{{range}}',
    tooLong: '最多可输入 {{maxLength, number}} 个字符。',
  },
};
