import type { profile as english } from '../en/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof english> = {
  title: 'わたしのダイビング',
  guest: {
    title: 'スンビをあなた専用に',
    message:
      'ログインすると、ダイブの記録、お気に入りの保存、生き物やバッジの収集ができます。',
    languageAndUnits: '言語と単位',
  },
};
