import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import {
  createLogInput,
  createLogInputs,
  createPhotoInput,
} from './support/records';
import { startPhonePair, startSignedInPhone } from './support/sync-phone';
import { startTestServer } from './support/test-server';

// Both phones edit `maxDepthM` and the shared favorite. Each also has a field and a
// favorite of its own, whose last value must therefore survive every schedule.
const OWN_FIELDS = { diveLog: ['notes', 'buddy'], mySpot: ['notes', 'name'] };
const OWN_FAVORITE_IDS = ['kr-munseom', 'kr-beomseom'];
const SHARED_FAVORITE_ID = 'us-kealakekua-bay';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Suspends each request of `phone` until a step decides its outcome. */
function interceptRequests(phone) {
  const { httpClient } = phone.device.services;
  const sendRequest = httpClient.request;
  const suspendedRequests = [];
  const lateRequests = [];
  const spy = vi.spyOn(httpClient, 'request').mockImplementation(
    config =>
      new Promise((resolve, reject) => {
        suspendedRequests.push({
          send: () => sendRequest(config),
          resolve,
          fail: () => reject(new Error('Network Error')),
        });
      }),
  );

  return {
    lateRequests,
    async takeRequest() {
      if (suspendedRequests.length === 0) {
        phone.syncRecords();
        await setImmediate();
      }
      return suspendedRequests.shift();
    },
    /** Requeues a request with its response, so that other steps run before the response arrives. */
    suspendResponse(request, response) {
      suspendedRequests.unshift({ ...request, send: async () => response });
    },
    restoreConnection() {
      spy.mockRestore();
      suspendedRequests.forEach(request => request.fail());
    },
  };
}

function selectRecord({ phone, recordIndex }, type) {
  const records = [...phone.state.records[type].values()];
  return records[recordIndex % records.length];
}

function deleteSelectedRecord(step, type) {
  const record = selectRecord(step, type);
  if (record) {
    step.phone.state.deleteRecord(type, record.id);
    step.model.deletedIds.add(record.id);
  }
}

function saveRecords({ phone, model }, type, inputs) {
  for (const { id, logId } of phone.state.saveRecords(type, inputs)) {
    model.savedRecords.set(id, { type, logId, fields: {} });
  }
}

function toggleFavorite({ state }, spotId) {
  const isFavorite = !state.records.favorite.has(spotId);
  if (isFavorite) {
    state.saveRecord('favorite', { spotId });
  } else {
    state.deleteRecord('favorite', spotId);
  }
  return isFavorite;
}

const USER_ACTIONS = {
  createLog: step => saveRecords(step, 'diveLog', [createLogInput()]),
  importLogs: step => saveRecords(step, 'diveLog', createLogInputs(2)),
  createMySpot: step => saveRecords(step, 'mySpot', [{ name: 'House reef' }]),
  attachPhoto(step) {
    const log = selectRecord(step, 'diveLog');
    saveRecords(step, 'mediaItem', log ? [createPhotoInput(log.id)] : []);
  },
  editRecord(step) {
    const { phone, phoneIndex, type, stepIndex, model } = step;
    const record = selectRecord(step, type);
    if (record) {
      const ownChange = { [OWN_FIELDS[type][phoneIndex]]: `Step ${stepIndex}` };
      phone.state.patchRecord(type, record, {
        ...ownChange,
        maxDepthM: stepIndex,
      });
      Object.assign(model.savedRecords.get(record.id).fields, ownChange);
    }
  },
  deleteRecord: step => deleteSelectedRecord(step, step.type),
  deletePhoto: step => deleteSelectedRecord(step, 'mediaItem'),
  toggleOwnFavorite({ phone, phoneIndex, model }) {
    const spotId = OWN_FAVORITE_IDS[phoneIndex];
    model.favorites.set(spotId, toggleFavorite(phone, spotId));
  },
  toggleSharedFavorite: ({ phone }) =>
    toggleFavorite(phone, SHARED_FAVORITE_ID),
};

const FAULTS = {
  restartApp: ({ phone }) => phone.restartApp(),
  async loseRequest({ network }) {
    (await network.takeRequest()).fail();
  },
  async loseResponse({ network }) {
    const request = await network.takeRequest();
    await request.send();
    request.fail();
  },
  async delayResponse({ network }) {
    const request = await network.takeRequest();
    network.suspendResponse(request, await request.send());
  },
  async delayRequestPastTimeout({ network }) {
    const request = await network.takeRequest();
    network.lateRequests.push(request);
    request.fail();
  },
  deliverLateRequest: ({ network }) => network.lateRequests.shift()?.send(),
};

async function deliverRequest({ network }) {
  const request = await network.takeRequest();
  request.resolve(await request.send());
}

const ACTIONS = { ...USER_ACTIONS, ...FAULTS, deliverRequest };

const schedules = fc.array(
  fc.record({
    action: fc.oneof(
      { weight: 3, arbitrary: fc.constantFrom(...Object.keys(USER_ACTIONS)) },
      { weight: 1, arbitrary: fc.constant('editRecord') },
      { weight: 3, arbitrary: fc.constantFrom(...Object.keys(FAULTS)) },
      { weight: 7, arbitrary: fc.constant('deliverRequest') },
    ),
    phoneIndex: fc.nat(1),
    type: fc.constantFrom('diveLog', 'mySpot'),
    recordIndex: fc.nat(2),
  }),
  { maxLength: 150, size: 'max' },
);

/** Runs `schedule`, then syncs without faults. Returns what the user saved and deleted. */
async function runSchedule(phones, schedule) {
  const model = {
    savedRecords: new Map(),
    deletedIds: new Set(),
    favorites: new Map(),
  };
  const networks = phones.map(interceptRequests);
  for (const [stepIndex, step] of schedule.entries()) {
    const { action, phoneIndex } = step;
    await ACTIONS[action]({
      ...step,
      stepIndex,
      model,
      phone: phones[phoneIndex],
      network: networks[phoneIndex],
    });
    await setImmediate();
  }

  const syncPhones = async () => {
    await phones[0].syncRecords();
    await phones[1].syncRecords();
  };
  networks.forEach(network => network.restoreConnection());
  await syncPhones();
  for (const request of networks.flatMap(network => network.lateRequests)) {
    await request.send();
  }
  await syncPhones();
  return model;
}

function expectNoDataLoss(records, { savedRecords, deletedIds, favorites }) {
  savedRecords.forEach(({ type, logId, fields }, id) => {
    const isDeleted = deletedIds.has(id) || deletedIds.has(logId);
    expect(records[type].get(id)).toEqual(
      isDeleted ? undefined : expect.objectContaining({ id, ...fields }),
    );
  });
  favorites.forEach((isFavorite, spotId) =>
    expect(records.favorite.has(spotId)).toBe(isFavorite),
  );
}

it(
  'two phones end with identical data and nothing lost, whatever the faults',
  { timeout: 300_000 },
  async () => {
    await fc.assert(
      fc.asyncProperty(schedules, async schedule => {
        const phones = await startPhonePair(server);
        const model = await runSchedule(phones, schedule);

        const newPhone = await startSignedInPhone(
          server,
          phones[0].account.account.email,
        );
        expectNoDataLoss(newPhone.state.records, model);
        for (const { state, device } of phones) {
          expect(state.records).toEqual(newPhone.state.records);
          expect(state.pendingCount).toBe(0);
          expect(
            state.syncErrors.filter(({ code }) => code !== 'recordDeleted'),
          ).toEqual([]);
          expect(device.calls.reportedErrors).toEqual([]);
        }
      }),
      { seed: 1, numRuns: 25 },
    );
  },
);
