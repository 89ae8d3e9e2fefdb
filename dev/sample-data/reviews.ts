export interface SampleReview {
  spotId: string;
  stars: number;
  daysAgo: number;
  text: string;
}

/** The reviews of the sample test login. */
export const OWN_REVIEWS: SampleReview[] = [
  {
    spotId: 'kr-munseom',
    stars: 5,
    daysAgo: 46,
    text: 'The soft coral wall is why I keep coming back. Bring a torch for the colours.',
  },
  {
    spotId: 'pw-blue-corner',
    stars: 5,
    daysAgo: 285,
    text: 'Hooked in at the edge and watched sharks for the whole dive.',
  },
  {
    spotId: 'id-usat-liberty',
    stars: 4,
    daysAgo: 135,
    text: 'Go at sunrise, before the day trips. The stones at the entry are slippery.',
  },
];

export const SAMPLE_REVIEWERS = [
  {
    email: 'reviewer-a@sumbi.test',
    displayName: 'Sample Reviewer A',
    reviews: [
      {
        spotId: 'kr-munseom',
        stars: 4,
        daysAgo: 12,
        text: 'Plan around slack water: the current between the islets picks up quickly.',
      },
      {
        spotId: 'jp-cape-maeda-blue-cave',
        stars: 4,
        daysAgo: 20,
        text: 'The light inside is worth the stairs. Crowded from mid-morning.',
      },
      { spotId: 'pw-blue-corner', stars: 5, daysAgo: 64, text: '' },
      {
        spotId: 'jp-sunabe-seawall',
        stars: 4,
        daysAgo: 21,
        text: 'An easy shore dive over soft coral.',
      },
    ],
  },
  {
    email: 'reviewer-b@sumbi.test',
    displayName: 'Sample Reviewer B',
    reviews: [
      {
        spotId: 'kr-munseom',
        stars: 5,
        daysAgo: 75,
        text: '연산호 군락이 정말 아름답습니다. 가을에 시야가 가장 좋았어요.',
      },
      {
        spotId: 'kr-beomseom',
        stars: 4,
        daysAgo: 74,
        text: '지형이 멋지지만 조류가 있어서 경험이 조금 필요합니다.',
      },
      { spotId: 'jp-cape-maeda-blue-cave', stars: 3, daysAgo: 150, text: '' },
    ],
  },
  {
    email: 'reviewer-c@sumbi.test',
    displayName: 'Sample Reviewer C',
    reviews: [
      {
        spotId: 'jp-cape-maeda-blue-cave',
        stars: 5,
        daysAgo: 33,
        text: '朝一番は空いていて、洞窟の青がとてもきれいでした。',
      },
      {
        spotId: 'id-usat-liberty',
        stars: 5,
        daysAgo: 98,
        text: 'ビーチからすぐの沈船。魚影が濃く、何本潜っても飽きません。',
      },
    ],
  },
];
