import { deleteAllData } from './deleteAllThunks';
import { addPhoto } from './photoThunks';
import { restoreBackup } from './restoreThunks';
import { deleteVisit, saveVisit } from './visitThunks';
import { buildZip, stageBackupFile } from '../../test/backupFiles';
import { buildDraft } from '../../test/buildDraft';
import { buildDocument, buildPhoto, buildProvider, buildTreatment } from '../../test/builders';
import { flushPromises, launchStore } from '../../test/launchStore';

const LOG = {
  isPremium: true,
  providers: [buildProvider()],
  treatments: [buildTreatment({ id: 'visit', daysAgo: 10, receiptImageUri: 'images/receipt.jpg' })],
  photos: ['a', 'b'].map((id) => buildPhoto({ id, treatmentId: 'visit' })),
};

// Image `a` has the name of a different stored file, `b` is identical to one, and `c` is new.
const BACKUP = buildZip({
  'evenfall.json': buildDocument({
    treatments: [buildTreatment({ id: 'restored' })],
    photos: ['a', 'b', 'c'].map((id) => buildPhoto({ id, treatmentId: 'restored' })),
  }),
  'images/a.jpg': 'other bytes',
  'images/b.jpg': 'images/b.jpg',
  'images/c.jpg': 'new bytes',
});

const pickImage = ({ files }) => files.addCacheFile('picked.jpg', Uint8Array.of(0xff, 0xd8));

function buildReceiptDraft(services) {
  const rows = [{ zoneIds: ['chin'] }];
  return buildDraft({ rows, receiptUri: pickImage(services), isReceiptKept: true });
}

const restoreFile = (services) => restoreBackup(stageBackupFile(services, BACKUP));

const OPERATIONS = [
  ['save', LOG, (services) => saveVisit('new', buildReceiptDraft(services))],
  ['edit', LOG, (services) => saveVisit('visit', buildReceiptDraft(services))],
  ['delete', LOG, () => deleteVisit('visit')],
  [
    'add photo',
    LOG,
    (services) =>
      addPhoto({ uri: pickImage(services), treatmentId: 'visit', zoneId: null, kind: 'after' }),
  ],
  ['restore', LOG, restoreFile],
  ['restore on a fresh install', { isFreshInstall: true }, restoreFile],
  ['delete all', LOG, () => deleteAllData()],
];

/** A kill is modelled as the failure of one call and of every later call, clean-up included. */
const FAULT_MODES = [
  ['one call fails', (callIndex, faultIndex) => callIndex === faultIndex],
  ['the app is killed', (callIndex, faultIndex) => callIndex >= faultIndex],
];

const FILE_METHOD_NAMES = [
  'listPrivateFiles',
  'readPrivateFile',
  'writePrivateFile',
  'moveToPrivate',
  'deletePrivateFile',
  'openFile',
  'deleteCacheFile',
  'clearCache',
];

/** Rejects each storage and file call for which `shouldFail` holds, until mocks are restored. */
function injectFaults({ storage, files }, shouldFail) {
  const counter = { callCount: 0 };
  function interceptMethod(target, methodName) {
    const method = target[methodName];
    jest.spyOn(target, methodName).mockImplementation(async (...args) => {
      if (shouldFail(counter.callCount++)) throw new Error(`injected fault in ${methodName}`);
      const result = await method(...args);
      if (methodName === 'openFile') {
        ['read', 'close'].forEach((name) => interceptMethod(result, name));
      }
      return result;
    });
  }
  ['getItem', 'setItem'].forEach((name) => interceptMethod(storage, name));
  FILE_METHOD_NAMES.forEach((name) => interceptMethod(files, name));
  return counter;
}

async function settleStore() {
  await flushPromises();
  await jest.runOnlyPendingTimersAsync();
  await flushPromises();
}

/** Everything that the device holds after a relaunch. */
async function relaunchStore(services) {
  jest.clearAllTimers();
  const { store } = await launchStore({ services });
  await settleStore();
  const { load, document } = store.getState();
  const { files, notifications } = services;
  return {
    load,
    document,
    privateFiles: new Map(files.privateFiles),
    cacheFileCount: files.cacheFiles.size,
    pendingReminders: notifications.pending,
  };
}

async function runOperation(options, createThunk, shouldFail) {
  const { store, services } = await launchStore(options);
  await settleStore();
  const thunk = createThunk(services);
  const counter = injectFaults(services, shouldFail);
  const result = await store.dispatch(thunk);
  await settleStore();
  jest.restoreAllMocks();
  const isReportedAsStored = result.ok ?? result !== 'writeFailed';
  return { isReportedAsStored, callCount: counter.callCount, state: await relaunchStore(services) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe.each(OPERATIONS)('%s', (_operationName, options, createThunk) => {
  it.each(FAULT_MODES)(
    'leaves exactly the state that it reports when %s',
    async (_mode, isFault) => {
      const oldState = await relaunchStore((await launchStore(options)).services);
      const { state: newState, callCount } = await runOperation(options, createThunk, () => false);
      expect(newState.document).not.toEqual(oldState.document);

      for (let faultIndex = 0; faultIndex < callCount; faultIndex += 1) {
        const { state, isReportedAsStored } = await runOperation(
          options,
          createThunk,
          (callIndex) => isFault(callIndex, faultIndex),
        );

        expect({ faultIndex, ...state }).toEqual({
          faultIndex,
          ...(isReportedAsStored ? newState : oldState),
        });
      }
    },
  );
});

it('leaves no file when the app is killed after delete-all stored its change', async () => {
  const { state } = await runOperation(LOG, deleteAllData, (callIndex) => callIndex >= 1);

  expect([state.document.treatments, state.privateFiles.size, state.cacheFileCount]).toEqual([
    [],
    0,
    0,
  ]);
});
