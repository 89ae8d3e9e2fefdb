import { expect, test } from 'vitest';
import { listStatusShares } from '.';
import { createView } from '../../../__tests__/support/spot-listings';

test('a group is divided by the status of its spots, best first', () => {
  const spots = ['lake', 'storm', 'reef', 'wall'].map(id => ({ id }));
  const conditionsBySpotId = new Map([
    ['storm', createView({ warnings: ['thunderstorm'] })],
    ['reef', createView()],
    ['wall', createView()],
  ]);

  expect(listStatusShares(spots, conditionsBySpotId)).toEqual([
    { status: 'excellent', start: 0, end: 0.5 },
    { status: 'danger', start: 0.5, end: 0.75 },
    { status: 'unscored', start: 0.75, end: 1 },
  ]);
});
