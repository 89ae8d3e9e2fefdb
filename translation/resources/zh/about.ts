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
  privacy: {
    title: '隐私说明',
    guests: {
      title: '未登录时',
      text: 'Sumbi 不会在服务器上保存你的任何信息。无论是否登录，都没有广告、使用分析或跟踪。',
    },
    location: {
      title: '你的位置',
      text: '距离和推荐都在手机上计算。只有当你把位置保存为我的潜点，或添加带位置信息的照片、视频时，位置才会发送到服务器。',
    },
    account: {
      title: '登录后',
      text: '为了在多部手机间同步，服务器会保存你的邮箱、昵称、设置、潜水日志、照片和视频、收藏、我的潜点、图鉴收集和成就。邮箱仅用于发送登录验证码。为防止滥用，我们会按邮箱和 IP 地址统计最多一天内的登录尝试次数。',
    },
    reviews: {
      title: '他人可见的内容',
      text: '只有你的点评和昵称是公开的，其余内容均不公开。你对点评的举报只有运营人员能看到。',
    },
    services: {
      title: '第三方服务',
      text: '地图由 Apple 或 Google 提供，他们会知道你查看的区域。获取我的潜点的预报时，服务器只向天气数据提供方发送取整后的位置。错误报告会连同机型和系统版本发送给 Sentry，不包含你输入或保存的内容。',
    },
    deletion: {
      title: '导出与删除',
      text: '你可以随时导出潜水日志。在设置中删除账号后，数据会立即删除，点评将匿名保留。服务器备份中的副本会保留至备份到期。',
    },
  },
};
