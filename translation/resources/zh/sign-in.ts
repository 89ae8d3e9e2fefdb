import type { signIn as english } from '../en/sign-in';
import type { Translation } from '../translation';

export const signIn: Translation<typeof english> = {
  tagline: '潜水日志、收藏和图鉴，换手机也都在。',
  sessionExpired: '请重新登录以继续同步。你保存的内容仍在这部手机上。',
  privacyLink: 'Sumbi 如何处理你的数据',
  email: {
    title: '登录或注册',
    label: '邮箱',
    hint: '我们会把验证码发到你的邮箱，无需密码。',
    invalid: '请输入完整的邮箱地址，例如 name@example.com。',
    submit: '发送验证码',
  },
  code: {
    title: '请查收邮件',
    sent: '验证码已发送至 {{email}}，{{minutes}} 分钟内有效。',
    label: '6 位验证码',
    submit: '继续',
    incomplete: '请输入邮件中的 6 位数字。',
    incorrectCode: '验证码不正确，请查看最新一封邮件。',
    expiredCode: '验证码已失效，请重新获取。',
    resend: '重新发送',
    resendIn: '{{seconds}} 秒后可重发',
    changeEmail: '更换邮箱',
  },
  displayName: {
    title: '怎么称呼你？',
    label: '昵称',
    hint: '昵称会显示在你的点评中，其他潜水员可见。',
  },
};
