import type { about as english } from '../en/about';
import type { Translation } from '../translation';

export const about: Translation<typeof english> = {
  title: '关于 Sumbi',
  nameOrigin: '名字源自“sumbisori”，即济州海女浮出水面时的换气哨音。',
  version: '版本 {{version}}',
  catalogTitle: '关于潜点资料',
  catalogNote:
    '介绍、深度、难度和插图由 AI 模型撰写与绘制，未经实地测量。位置和生物在下列公开资料有记录时已作核对。下水前请务必向当地潜店确认。',
  creditsTitle: '数据来源',
  creditRoles: {
    positions: '潜点位置',
    positionsAndRanges: '潜点位置与生物分布',
    species: '生物名称与分布',
    weather: '天气与海况预报',
    tides: '验潮站',
    countries: '国家或地区名称与边界',
  },
  privacy: {
    title: '隐私说明',
    guests: {
      title: '未登录时',
      text: '在你获取登录验证码之前，Sumbi 不会在服务器上保存你的任何信息。无论是否登录，都没有广告、使用分析或跟踪。',
    },
    location: {
      title: '你的位置',
      text: '距离和推荐都在手机上计算。只有当你把位置保存到“我的潜点”，或添加带位置信息的照片、视频时，位置才会发送到服务器。',
    },
    account: {
      title: '登录后',
      text: '服务器会保存你的邮箱、昵称、设置、潜水日志、照片和视频、收藏、我的潜点、图鉴收集、成就、点评、举报记录和屏蔽名单。我们只会通过邮件发送登录验证码。为防止滥用，我们会按邮箱和 IP 地址统计约一天内的登录尝试次数。',
    },
    media: {
      title: '照片和视频',
      text: '添加照片时通常会重新保存，拍摄地点随之去除。视频以及手机无法转换的照片会原样上传，可能仍带有拍摄地点。Sumbi 不会读取这些位置信息。',
    },
    phone: {
      title: '手机上的数据',
      text: '为了在海上也能使用，这部手机会保存一份你的数据，退出登录后即被移除。在 iPhone 上，iCloud 或电脑备份可能包含这份数据。',
    },
    reviews: {
      title: '他人可见的内容',
      text: '其他潜水员只能看到你的点评和昵称。你对点评的举报只有运营人员能看到。',
    },
    services: {
      title: '第三方服务',
      text: '地图由 Apple 或 Google 提供，提供方可获知你查看的区域。登录验证码由邮件服务商投递，服务器数据可能存放在托管服务商处。为“我的潜点”获取预报时，服务器只向天气数据提供方发送精度约 5 公里的位置。\n\n错误报告会连同机型、系统版本等技术信息发送给 Sentry。崩溃报告还带有本次安装的随机 ID。报告不与你的账号关联，也不包含你输入或保存的内容。',
    },
    deletion: {
      title: '导出与删除',
      text: '你可以随时导出潜水日志。在设置中删除账号后，服务器上的数据会立即删除，你其他手机上的数据会在下次联网时删除。点评将匿名保留，但已加载过点评的潜水员在重新加载前仍会看到你的昵称，屏蔽过你的人的屏蔽名单中也会保留昵称。服务器备份中的副本会保留至备份到期。',
    },
  },
};
