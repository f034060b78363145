import {
  buildCheckItem,
  buildChecklistDoc,
  buildCraft,
  buildDefect,
  buildDefectUpdate,
  buildDepartment,
  buildGearEntry,
  buildGearItem,
  buildInspectionRecord,
  buildInspectionSchedule,
  buildPhoto,
} from '../builders';

/** Returns one row of every table, with a value other than the fallback in each optional field. */
export function buildFullRecords(craftFields = {}) {
  const craft = buildCraft({ personCapacity: 32, ...craftFields });
  const craftId = craft.id;
  const department = buildDepartment();
  const checkItem = buildCheckItem({ craftTypes: ['FRC'], isEnabled: false });
  const defect = buildDefect({
    craftId,
    departmentId: department.id,
    notes: 'Stiff at 5 °C.\n“Ærø” 救生艇 🛟',
    workOrderNo: '0012345',
    isCritical: true,
    dueAt: '2027-03-20',
    checkItemId: checkItem.id,
    notesAncestorStamps: ['2027-03-09T09:00:00.000Z'],
    completedAt: '2027-03-10T09:00:00.000Z',
  });
  const points = [
    { x: 0.1, y: 0.2 },
    { x: 0.5, y: 1 },
  ];
  const gearItem = buildGearItem({ hasExpiry: true });
  return {
    craft: [craft],
    departments: [department],
    checkItems: [checkItem],
    defects: [defect],
    defectUpdates: [
      buildDefectUpdate({ defectId: defect.id, authorName: 'Bosun', isVoided: true }),
    ],
    photos: [
      buildPhoto({
        defectId: defect.id,
        caption: 'Aft hook',
        isInReport: true,
        markup: [{ points, color: 'YELLOW', kind: 'ARROW' }],
      }),
    ],
    gearItems: [gearItem],
    gearEntries: [
      buildGearEntry({
        craftId,
        gearItemId: gearItem.id,
        requiredQty: 8,
        expiresAt: '2028-01-31',
        lots: [
          { quantity: 2, expiresAt: '2028-01-31' },
          { quantity: 4, expiresAt: '2030-01-31' },
        ],
      }),
    ],
    inspectionRecords: [
      buildInspectionRecord({
        craftId,
        inspectedAt: '2027-03-08',
        inspectionKinds: ['ROUTINE', 'LAUNCH'],
        inspectorName: 'Third Officer',
        checkResults: [{ checkItemId: checkItem.id, name: checkItem.name, result: 'FAULT' }],
        engineRunMinutes: 5,
      }),
      buildInspectionRecord({ craftId, notes: 'Heavy weather', isSkipped: true, isVoided: true }),
    ],
    inspectionSchedules: [buildInspectionSchedule({ craftId, isEnabled: false })],
    checklistDocs: [buildChecklistDoc()],
  };
}
