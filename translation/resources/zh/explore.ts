import type { explore as english } from '../en/explore';
import type { Translation } from '../translation';

export const explore: Translation<typeof english> = {
  searchPlaceholder: '搜索潜点、国家或生物',
  showList: '显示列表',
  showMap: '显示地图',
  spotNoun_other: '个潜点',
  showSpots_other: '查看 {{count}} 个潜点',
  onlyResults: '只看：{{criteria}}',
  empty: {
    title: '没有符合条件的潜点',
    message: '请换个关键词，或减少筛选条件。',
    clear: '清除搜索和筛选',
  },
  map: {
    cluster: '此处有 {{spotCount}} 个潜点',
    closeSpots: '此处的潜点',
    userPosition: '我的位置',
    listSpots_other: '列出 {{count}} 个潜点',
    clear: '清除',
  },
  location: {
    locate: '显示我的位置',
    deniedTitle: '定位权限未开启',
    deniedMessage:
      '请在设置中允许定位，以查看附近的潜点。距离在这部手机上计算。',
    unavailable: '无法获取位置，请确认定位服务已开启。',
  },
  sort: {
    title: '排序方式',
    current: '排序：{{sort}}',
    relevance: '最相关',
    distance: '距离最近',
    name: '名称',
    score: '海况最佳',
    rating: '星级最高',
  },
  filters: {
    title: '筛选',
    remove: '移除筛选：{{filter}}',
    reset: '重置',
    difficulty: '难度',
    activity: '活动',
    entry: '入水方式',
    siteType: '潜点类型',
    season: '季节',
    inSeason: '正当季',
    depth: '最大深度',
    temperature: '当前水温',
    depthChip: '深度 {{range}}',
    temperatureChip: '水温 {{range}}',
  },
  range: {
    any: '不限',
    atLeast: '{{value}} 及以上',
    atMost: '{{value}} 及以下',
    min: '{{title}}下限',
    max: '{{title}}上限',
  },
  spot: {
    closed: '本月关闭',
    distance: '距离 {{value}}',
    water: '水温 {{value}}',
    waves: '浪高 {{value}}',
  },
  notice: {
    offline: '没有网络，评分{{asOf}}。',
    outdated: '评分已过期（{{asOf}}）。',
    offlineWithoutScores: '没有网络，联网后会显示评分。',
    unavailable: '暂时无法获取海况。',
  },
  months: {
    range: '{{first}}至{{last}}',
    wholeYear: '全年',
  },
};
