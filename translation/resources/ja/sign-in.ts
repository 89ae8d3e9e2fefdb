import type { signIn as english } from '../en/sign-in';
import type { Translation } from '../translation';

export const signIn: Translation<typeof english> = {
  tagline: 'ログもお気に入りも、出会った生き物も、どの端末からでも。',
  sessionExpired:
    '同期を続けるには、もう一度ログインしてください。保存した内容はこの端末に残っています。',
  privacyLink: 'データの取り扱いについて',
  email: {
    title: 'ログイン・新規登録',
    label: 'メールアドレス',
    hint: 'メールでコードをお送りします。パスワードは不要です。',
    invalid: 'name@example.com の形式で入力してください。',
    submit: 'コードを送信',
  },
  code: {
    title: 'メールを確認してください',
    sent: '{{email}} にコードを送信しました。{{minutes}}分間有効です。',
    label: '6桁のコード',
    submit: '次へ',
    incomplete: 'メールに記載の6桁の数字を入力してください。',
    incorrectCode: 'コードが一致しません。最新のメールを確認してください。',
    expiredCode: 'このコードは使えなくなりました。コードを再送信してください。',
    resend: 'コードを再送信',
    resendIn: '再送信まで{{seconds}}秒',
    changeEmail: 'アドレスを変更',
  },
  displayName: {
    title: '表示名を決めましょう',
    label: '表示名',
    hint: 'レビューを書くと、ほかのダイバーに表示されます。',
  },
};
