const STAMPED_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  updatedAt TEXT NOT NULL,
  fieldUpdatedAt TEXT NOT NULL`;

const ALIASED_COLUMNS = `${STAMPED_COLUMNS},
  aliasIds TEXT NOT NULL DEFAULT '[]'`;

export const initialMigration: readonly string[] = [
  `CREATE TABLE craft (${ALIASED_COLUMNS},
    name TEXT NOT NULL,
    type TEXT NOT NULL,
    side TEXT NOT NULL,
    vesselName TEXT NOT NULL,
    inspectionIntervalDays INTEGER NOT NULL,
    personCapacity INTEGER,
    lastInspectionAt TEXT,
    createdAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE departments (${ALIASED_COLUMNS},
    name TEXT NOT NULL,
    sortOrder INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE defects (${STAMPED_COLUMNS},
    craftId TEXT NOT NULL REFERENCES craft (id) ON DELETE CASCADE,
    title TEXT NOT NULL,
    notes TEXT NOT NULL,
    departmentId TEXT REFERENCES departments (id) ON DELETE SET NULL,
    workOrderNo TEXT,
    isCritical INTEGER NOT NULL,
    status TEXT NOT NULL,
    reportedAt TEXT NOT NULL,
    completedAt TEXT,
    createdAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX defectsByCraft ON defects (craftId, status, reportedAt)',
  'CREATE INDEX defectsByDepartment ON defects (departmentId)',

  `CREATE TABLE photos (${STAMPED_COLUMNS},
    defectId TEXT NOT NULL REFERENCES defects (id) ON DELETE CASCADE,
    fileName TEXT NOT NULL,
    caption TEXT,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    markup TEXT NOT NULL,
    isInReport INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX photosByDefect ON photos (defectId, createdAt, id)',

  `CREATE TABLE gearItems (${ALIASED_COLUMNS},
    name TEXT NOT NULL,
    unit TEXT NOT NULL,
    requiredQty INTEGER NOT NULL,
    hasExpiry INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE gearEntries (${ALIASED_COLUMNS},
    gearItemId TEXT NOT NULL REFERENCES gearItems (id) ON DELETE CASCADE,
    craftId TEXT NOT NULL REFERENCES craft (id) ON DELETE CASCADE,
    quantity INTEGER NOT NULL,
    requiredQtyOverride INTEGER,
    expiresAt TEXT,
    UNIQUE (gearItemId, craftId)
  ) STRICT`,
  'CREATE INDEX gearEntriesByCraft ON gearEntries (craftId)',

  `CREATE TABLE inspectionRecords (${STAMPED_COLUMNS},
    craftId TEXT NOT NULL REFERENCES craft (id) ON DELETE CASCADE,
    inspectedAt TEXT NOT NULL,
    notes TEXT NOT NULL,
    inspectionKinds TEXT NOT NULL,
    inspectorName TEXT NOT NULL,
    isSkipped INTEGER NOT NULL,
    isVoided INTEGER NOT NULL
  ) STRICT`,
  `CREATE INDEX inspectionRecordsByCraft
    ON inspectionRecords (craftId, inspectionKinds, isSkipped, isVoided, inspectedAt)`,

  `CREATE TABLE inspectionSchedules (${ALIASED_COLUMNS},
    craftId TEXT NOT NULL REFERENCES craft (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    intervalMonths INTEGER NOT NULL,
    isEnabled INTEGER NOT NULL,
    UNIQUE (craftId, kind)
  ) STRICT`,

  `CREATE TABLE checklistDocs (${ALIASED_COLUMNS},
    displayName TEXT NOT NULL,
    fileName TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    importedAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE scheduledReminders (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL,
    targetId TEXT NOT NULL,
    fireAt TEXT NOT NULL,
    osNotificationId TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE settings (
    reminderHour INTEGER NOT NULL DEFAULT 8,
    reminderMinute INTEGER NOT NULL DEFAULT 0,
    expiryWarnDays INTEGER NOT NULL DEFAULT 30,
    defaultVessel TEXT NOT NULL DEFAULT '',
    disclaimerAccepted INTEGER NOT NULL DEFAULT 0,
    deviceId TEXT NOT NULL DEFAULT ''
  ) STRICT`,
  'INSERT INTO settings DEFAULT VALUES',

  `CREATE TABLE backupState (
    deviceName TEXT,
    lastChangeAt TEXT,
    lastFullExportAt TEXT
  ) STRICT`,
  'INSERT INTO backupState DEFAULT VALUES',

  `CREATE TABLE deletedIds (
    id TEXT NOT NULL,
    tableName TEXT NOT NULL,
    PRIMARY KEY (id, tableName)
  ) STRICT`,

  `CREATE TABLE undoSnapshots (
    operation TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    fileNames TEXT NOT NULL,
    contentJson TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE defectDrafts (
    id TEXT PRIMARY KEY NOT NULL,
    updatedAt TEXT NOT NULL,
    fileNames TEXT NOT NULL,
    contentJson TEXT NOT NULL
  ) STRICT`,

  // The ids are the same on every phone, so a merge matches these rows even after a rename.
  `INSERT INTO departments (id, name, sortOrder, updatedAt, fieldUpdatedAt) VALUES
    ('00000000-0000-4000-8000-000000000001', 'Deck', 0, '1970-01-01T00:00:00.000Z', '{}'),
    ('00000000-0000-4000-8000-000000000002', 'Engine', 1, '1970-01-01T00:00:00.000Z', '{}'),
    ('00000000-0000-4000-8000-000000000003', 'Safety', 2, '1970-01-01T00:00:00.000Z', '{}')`,
];
