import type { profile as english } from '../en/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof english> = {
  title: 'マイダイビング',
  guest: {
    title: 'スンビをもっと楽しむ',
    message:
      'ログインすると、ログやお気に入りを保存したり、生き物やバッジを集めたりできます。',
    languageAndUnits: '言語と単位',
  },
};
