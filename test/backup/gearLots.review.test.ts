import { previewMerge } from '../../src/services/backup/previewImport';
import { advanceClock, exportArchive, mergeArchive, mergeDevice, stageArchive } from './devices';
import {
  applyEdit,
  buildCount,
  buildExpired,
  buildFormEdit,
  buildNew,
  buildOld,
  editDevices,
  readStatus,
  SPLIT_LOTS,
} from './gearEdits';

describe('the merge review', () => {
  async function listReviewedValues(storedLots, localEdit, remoteEdit) {
    const [local, remote] = await editDevices(storedLots, localEdit, remoteEdit);
    const { replacedValues } = await mergeDevice({ from: remote, into: local });
    return replacedValues.map(({ oldValue, newValue }) => [oldValue, newValue]);
  }

  it('lists a replaced date once', async () => {
    const edits = [buildFormEdit(buildOld(6)), buildFormEdit(buildNew(6))];

    const values = await listReviewedValues([buildExpired(6)], ...edits);

    expect(values).toEqual([['2028-01-31', '2030-01-31']]);
  });

  it('lists split stock as one value, with the counted quantities', async () => {
    const edits = [buildCount(5, SPLIT_LOTS[0]), buildFormEdit(...SPLIT_LOTS, buildNew(3))];

    const values = await listReviewedValues(SPLIT_LOTS, ...edits);

    const countedLots = [buildExpired(1), buildOld(4)];
    expect(values).toEqual([[countedLots, [...countedLots, buildNew(3)]]]);
  });

  it('lists a count that lowers another lot to the same total', async () => {
    const edits = SPLIT_LOTS.map(lot => buildCount(5, lot));

    const values = await listReviewedValues(SPLIT_LOTS, ...edits);

    expect(values).toEqual([
      [
        [buildExpired(1), buildOld(4)],
        [buildExpired(2), buildOld(3)],
      ],
    ]);
  });

  it('lists nothing for a recount of the same split stock', async () => {
    expect(await listReviewedValues(SPLIT_LOTS, [], buildFormEdit(...SPLIT_LOTS))).toEqual([]);
  });

  it.each([0, 12])('keeps the local stock against a clock that is %i hours ahead', async hours => {
    const devices = await editDevices([buildOld(6)], buildCount(5), []);
    const [local, remote] = devices;
    advanceClock(remote, hours);
    await applyEdit(devices, remote, buildFormEdit(buildOld(6), buildNew(3)));
    const archive = await exportArchive(remote);
    const backup = await stageArchive(local, archive, 'MERGE');
    const { replacedValues } = await previewMerge(local, backup, {});

    await mergeArchive(local, archive, { keptValueKeys: replacedValues.map(({ key }) => key) });
    await mergeDevice({ from: local, into: remote });

    expect((await readStatus(remote)).lots).toEqual([buildOld(5)]);
  });
});
