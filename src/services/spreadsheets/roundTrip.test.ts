import { sortBy, uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import {
  buildCraft,
  buildDefect,
  buildDepartment,
  buildGearEntry,
  buildGearItem,
  buildInspectionRecord,
} from '../../../test/builders';
import { exportContent, importContent, readRecords } from '../../../test/spreadsheets/imports';
import { createTestServices } from '../../../test/testServices';
import { getCraftNaturalKey } from '../../domain/craft/craftTable';
import { collapseWhitespace, normalizeName } from '../../domain/text/names';
import { CRAFT_SIDES, CRAFT_TYPES } from '../../types/entities';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };

/** Texts that mean something else in a list that a crew typed, or to a spreadsheet program. */
const AWKWARD_TEXTS = [
  ...['None', '-', 'N/A', 'nil', '"', '-do-', 'Ditto', 'Total', 'Checked by 3/O', 'PYROTECHNICS'],
  ...['All', 'LB1 & 2', '1', '2.5', 'FRC', 'Craft', 'Item', '=1+1', '0012345', "'", '_x000D_'],
  ...['3/4/2028', 'TRUE', '#N/A', '<b>&amp;', 'a: OK', 'a  b', 'a\nb', 'Årer ⚓'],
];
const SIMILAR_CRAFT_NAMES = [
  '1',
  'LB1',
  'lb1',
  'LB 1',
  'Lifeboat 1',
  'LB1 Port',
  'Port',
  'X'.repeat(60),
  'LB2 · Port',
];

// `write-excel-file` drops U+FFFD, which no keyboard has.
const unicodeArbitrary = fc
  .string({ unit: 'grapheme', maxLength: 5 })
  .map(text => text.replaceAll('\uFFFD', '').trim());
const textArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...AWKWARD_TEXTS) },
  { weight: 1, arbitrary: unicodeArbitrary },
);
const nameArbitrary = textArbitrary.map(collapseWhitespace).filter(name => name !== '');

const craftArbitrary = fc.record({
  name: fc.oneof(nameArbitrary, fc.constantFrom(...SIMILAR_CRAFT_NAMES)),
  side: fc.constantFrom(...CRAFT_SIDES),
  type: fc.constantFrom(...CRAFT_TYPES),
  title: nameArbitrary,
  notes: textArbitrary,
  workOrderNo: nameArbitrary,
  inspectorName: textArbitrary,
  checkName: nameArbitrary,
});

/** Gives each craft one defect, one inspection and an uncounted entry of each item. */
function buildRecords({ vesselName, departmentName, craftFields, itemFields }) {
  const department = buildDepartment({ name: departmentName });
  const gearItems = uniqBy(itemFields, item => normalizeName(item.name)).map(buildGearItem);
  const uniqueFields = uniqBy(craftFields, fields => getCraftNaturalKey({ ...fields, vesselName }));
  const craft = uniqueFields.map(({ name, side, type }) =>
    buildCraft({ name, side, type, vesselName }),
  );
  return {
    craft,
    departments: [department],
    gearItems,
    gearEntries: craft.flatMap(({ id }) =>
      gearItems.map(item =>
        buildGearEntry({ craftId: id, gearItemId: item.id, quantity: 0, countedAt: null }),
      ),
    ),
    defects: uniqueFields.map(({ title, notes, workOrderNo }, index) =>
      buildDefect({
        craftId: craft[index].id,
        departmentId: department.id,
        title,
        notes,
        workOrderNo,
      }),
    ),
    inspectionRecords: uniqueFields.map(({ notes, inspectorName, checkName }, index) =>
      buildInspectionRecord({
        craftId: craft[index].id,
        notes,
        inspectorName,
        checkResults: [{ checkItemId: department.id, name: checkName, result: 'OK' }],
      }),
    ),
  };
}

const recordsArbitrary = fc
  .record({
    vesselName: nameArbitrary,
    departmentName: nameArbitrary,
    craftFields: fc.array(craftArbitrary, { minLength: 1, maxLength: 8 }),
    itemFields: fc.array(fc.record({ name: nameArbitrary, unit: textArbitrary }), { maxLength: 3 }),
  })
  .map(buildRecords);

/** Returns the typed values of each craft, without ids. */
function listTypedValues(records) {
  const findRow = (tableName, id) => records[tableName].find(row => row.id === id);
  return sortBy(records.craft, [getCraftNaturalKey]).map(({ id, name, side, type, vesselName }) => {
    const listRows = tableName => records[tableName].filter(row => row.craftId === id);
    const items = listRows('gearEntries').map(entry => findRow('gearItems', entry.gearItemId));
    return {
      craft: [name, side, type, vesselName],
      gear: items.map(item => [item.name, item.unit]).sort(),
      defects: listRows('defects').map(row => [
        row.title,
        row.notes,
        row.workOrderNo,
        findRow('departments', row.departmentId)?.name,
      ]),
      inspections: listRows('inspectionRecords').map(row => [
        row.notes,
        row.inspectorName,
        row.checkResults[0]?.name,
      ]),
    };
  });
}

it('changes nothing when a device imports its export of any typed text', async () => {
  await fc.assert(
    fc.asyncProperty(recordsArbitrary, async records => {
      const services = await createTestServices(records);
      const expectedRecords = await readRecords(services);

      await importContent(services, await exportContent(services));

      expect(await readRecords(services)).toEqual(expectedRecords);
    }),
    PROPERTY_OPTIONS,
  );
});

it('gives an empty device any typed text unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(recordsArbitrary, async records => {
      const content = await exportContent(await createTestServices(records));
      const services = await createTestServices();

      await importContent(services, content);

      expect(listTypedValues(await readRecords(services))).toEqual(listTypedValues(records));
    }),
    PROPERTY_OPTIONS,
  );
});
