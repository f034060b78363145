import {
  buildChecklistDoc,
  buildCraft,
  buildDefect,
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
  const defect = buildDefect({
    craftId,
    departmentId: department.id,
    notes: 'Stiff at 5 °C.\n“Ærø” 救生艇 🛟',
    workOrderNo: '0012345',
    isCritical: true,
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
    defects: [defect],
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
      }),
    ],
    inspectionRecords: [
      buildInspectionRecord({
        craftId,
        inspectedAt: '2027-03-08',
        inspectionKinds: ['ROUTINE', 'LAUNCH'],
        inspectorName: 'Third Officer',
      }),
      buildInspectionRecord({ craftId, notes: 'Heavy weather', isSkipped: true, isVoided: true }),
    ],
    inspectionSchedules: [buildInspectionSchedule({ craftId, isEnabled: false })],
    checklistDocs: [buildChecklistDoc()],
  };
}
