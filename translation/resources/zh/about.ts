import type { about as english } from '../en/about';
import type { Translation } from '../translation';

export const about: Translation<typeof english> = {
  title: '关于 Sumbi',
  nameOrigin: '名字源自“sumbisori”，即济州海女浮出水面时的换气哨音。',
  version: '版本 {{version}}',
  catalogTitle: '关于潜点资料',
  catalogNote:
    '介绍、深度、难度和插图由 AI 模型撰写与绘制，未经实地测量。位置和物种在下列公开资料有记录时已作核对。下水前请务必向当地潜店确认。',
  creditsTitle: '数据来源',
  creditRoles: {
    positions: '潜点位置',
    positionsAndRanges: '潜点位置与物种分布',
    species: '物种名称与分布',
    weather: '天气与海况预报',
    tides: '验潮站',
    countries: '国家或地区名称与边界',
  },
};
