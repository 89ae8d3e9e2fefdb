import { readdir } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { noop } from 'es-toolkit';
import { expect } from 'vitest';
import { createUser } from './accounts';
import { createLogInput, createPhotoInput } from './records';

/** Creates a user with a log that has one pending item, by default a photo. */
export async function createMediaItem(server, overrides = {}) {
  const user = await createUser(server);
  const log = createLogInput();
  const item = { ...createPhotoInput(log.id), ...overrides };
  await user.api.post('/v1/dive-logs').send(log).expect(201);
  await user.api.post('/v1/media').send(item).expect(201);
  const itemPath = `/v1/media/${item.id}`;

  return {
    ...item,
    user,
    itemPath,
    putContent: content => user.api.put(`${itemPath}/content`).send(content),
    getContent: () => user.api.get(`${itemPath}/content`),

    /** Sends `firstBytes` without ending the request, and waits until the server has staged them. */
    async startUpload(firstBytes) {
      const request = createRequest(`${server.url}${itemPath}/content`, {
        method: 'PUT',
        headers: { Authorization: `Bearer ${user.token}` },
      });
      request.on('error', noop).write(firstBytes);
      await waitForStagedFileCount(server, 1);
      return request;
    },
  };
}

export function waitForStagedFileCount(server, expectedCount) {
  return expect
    .poll(() => readdir(server.mediaStore.stagingDirectory), {
      timeout: 20_000,
    })
    .toHaveLength(expectedCount);
}
