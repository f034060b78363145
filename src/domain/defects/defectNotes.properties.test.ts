import fc from 'fast-check';
import {
  buildHistoryArbitrary,
  listShownWords,
  runHistory,
  serializeEdits,
} from '../../../test/backup/notesHistory';

const PARAMETERS = { seed: 20270310, numRuns: 200 };
const NOTES_STEP_KINDS = ['REPLACE_NOTES', 'EXTEND_NOTES', 'CLEAR_NOTES', 'MERGE', 'MERGE'];
const historyArbitrary = buildHistoryArbitrary([
  ...NOTES_STEP_KINDS,
  'ADD_UPDATE',
  'REMOVE_UPDATE',
]);

// Devices 0 and 1 both edit a text whose stamp is ahead of their clocks.
const CLOCK_SKEW_HISTORY = [
  { kind: 'REPLACE_NOTES', deviceIndex: 2 },
  { kind: 'MERGE', deviceIndex: 0, sourceIndex: 2 },
  { kind: 'MERGE', deviceIndex: 1, sourceIndex: 2 },
  { kind: 'REPLACE_NOTES', deviceIndex: 0 },
  { kind: 'REPLACE_NOTES', deviceIndex: 1 },
  { kind: 'REPLACE_NOTES', deviceIndex: 1 },
];

it('keeps on three devices every saved text that no user saw and removed', () =>
  fc.assert(
    fc.asyncProperty(historyArbitrary, async steps => {
      const { devices, expectedWords } = await runHistory(steps);

      expect(devices.map(listShownWords)).toEqual(
        Array(3).fill(expect.arrayContaining(expectedWords)),
      );
    }),
    { ...PARAMETERS, examples: [[CLOCK_SKEW_HISTORY]] },
  ));

it('shows the same texts on all three devices', () =>
  fc.assert(
    fc.asyncProperty(historyArbitrary, async steps => {
      const { devices } = await runHistory(steps);

      const [firstWords, ...otherWords] = devices.map(device => listShownWords(device).sort());
      expect(otherWords).toEqual([firstWords, firstWords]);
    }),
    PARAMETERS,
  ));

it('adds no update when each edit starts from the previous one', () =>
  fc.assert(
    fc.asyncProperty(buildHistoryArbitrary(NOTES_STEP_KINDS), async steps => {
      const { devices } = await runHistory(serializeEdits(steps));

      expect(devices.flatMap(device => device.records.defectUpdates)).toEqual([]);
    }),
    PARAMETERS,
  ));
