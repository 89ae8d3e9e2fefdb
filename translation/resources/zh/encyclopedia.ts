import type { encyclopedia as english } from '../en/encyclopedia';
import type { Translation } from '../translation';

export const encyclopedia: Translation<typeof english> = {
  search: '搜索海洋生物',
  allCategories: '全部',
  categories: {
    fish: '鱼类',
    cephalopod: '头足类',
    crustacean: '甲壳类',
    mammal: '哺乳类',
    reptile: '爬行类',
    coral: '珊瑚',
    other: '其他生物',
  },
  collectedSpecies: '{{name}}，已收集',
  uncollectedSpecies: '{{name}}，未收集',
  progress: '已收集 {{collectedCount, number}} / {{totalCount, number}} 种',
  progressAfterCount: '/ {{totalCount, number}} 种已收集',
  sort: {
    title: '排序方式',
    spotCount: '常见优先',
    name: '名称',
    size: '体型从大到小',
  },
  noMatches: {
    title: '未找到生物',
    message: '请尝试更短的名称、其他语言的名称或学名。',
    otherCategories: '其他类别中有匹配结果。',
    searchAll: '搜索全部类别',
    showAll: '显示全部生物',
  },
  missing: {
    title: '未找到此生物',
    message: '此生物已不在图鉴中。',
  },
  category: '类别',
  size: '大小',
  maxSize: '最大 {{size}}',
  hazards: {
    venomousSpines: '有毒棘。请留意手脚的落点。',
    venomousBite: '被咬会中毒。切勿触碰，被咬后请立即就医。',
    sting: '接触会被蜇伤。请遮盖皮肤，不要触碰。',
    bite: '可能咬人。请保持距离，切勿投喂或围堵。',
    sharpSpines: '有锋利的棘刺，可能割伤。请勿触碰。',
    toxic: '有毒。切勿食用或触碰。',
    largeAnimal: '体型大、力量强。请保持距离，远离尾部。',
  },
  spots: {
    title: '可遇见的潜点',
    showOnMap: '在地图上查看',
    sort: {
      distance: '距离最近',
      score: '海况最佳',
    },
    locate: '按距离排序',
    empty: '还没有潜点收录此生物。',
  },
  sightings: {
    title: '我的遇见记录',
    first: '首次遇见',
    marked: '已标记为见过',
    mark: '标记为见过',
    unmark: '取消标记',
    showMore: '显示更多日志',
  },
  collection: {
    title: '我的收集',
    sightings: '首次遇见记录',
    empty: {
      title: '开始你的收集',
      message: '在潜水日志中添加遇见的生物，或在图鉴中标记为见过。',
    },
    seeAll: '全部记录',
  },
  open: '打开图鉴',
};
