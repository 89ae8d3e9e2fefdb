import { expect, test } from 'vitest';
import { getUploadStatus } from './upload-status';

test.each([
  ['failed', 'failed', 'rejected'],
  ['overQuota', 'failed', 'overQuota'],
  ['overQuota', 'retryRequested', 'pending'],
])(
  'an item with status %s and an attempt with status %s shows as %s',
  (itemStatus, attemptStatus, expectedStatus) => {
    const context = {
      attempt: { status: attemptStatus },
      hasLocalFile: true,
      isWaitingForWifi: false,
    };

    expect(getUploadStatus({ status: itemStatus }, context)).toBe(
      expectedStatus,
    );
  },
);
