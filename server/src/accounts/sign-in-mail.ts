import { SIGN_IN_CODE_LIFETIME_MIN } from '@sumbi/models/accounts';
import type { Language } from '@sumbi/models/language';
import type { Mail } from '../mail/mailer';

const TEXTS: Record<
  Language,
  { label: string; instruction: string; notice: string }
> = {
  en: {
    label: 'Your Sumbi sign-in code: ',
    instruction: `Enter it in the app within ${SIGN_IN_CODE_LIFETIME_MIN} minutes. It works only once.`,
    notice: 'If you did not ask for this code, you can ignore this email.',
  },
  ko: {
    label: '숨비 로그인 코드: ',
    instruction: `${SIGN_IN_CODE_LIFETIME_MIN}분 안에 앱에 입력해 주세요. 한 번만 사용할 수 있습니다.`,
    notice: '코드를 요청하지 않으셨다면 이 메일은 무시하셔도 됩니다.',
  },
  ja: {
    label: 'スンビのログインコード：',
    instruction: `${SIGN_IN_CODE_LIFETIME_MIN}分以内にアプリに入力してください。使用できるのは1回のみです。`,
    notice: 'お心当たりがない場合は、このメールを破棄してください。',
  },
  zh: {
    label: 'Sumbi 登录验证码：',
    instruction: `请在 ${SIGN_IN_CODE_LIFETIME_MIN} 分钟内在应用中输入。验证码仅可使用一次。`,
    notice: '如果这不是你本人的操作，请忽略此邮件。',
  },
};

/** The subject has the code too, so that it can be read from a notification. */
export function createSignInMail(
  email: string,
  code: string,
  language: Language,
): Mail {
  const { label, instruction, notice } = TEXTS[language];
  const subject = label + code;
  return {
    to: email,
    subject,
    text: [subject, instruction, notice].join('\n\n'),
  };
}
