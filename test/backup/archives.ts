import { strFromU8, unzipSync, zipSync } from 'fflate';
import { NOW } from '../testServices';

/** Returns the content of a `data.json` that has only the required keys, apart from `fields`. */
export function buildDocument(fields = {}) {
  return {
    schemaVersion: 2,
    exportedAt: NOW,
    deviceId: 'other-device',
    craft: [],
    defects: [],
    photos: [],
    departments: [],
    gearItems: [],
    gearEntries: [],
    inspectionRecords: [],
    checklistDocs: [],
    settings: { reminderHour: 8, reminderMinute: 0, expiryWarnDays: 30, defaultVessel: '' },
    ...fields,
  };
}

/** `files` maps each entry name to its text or bytes. */
export function createZip(files) {
  const entries = Object.entries(files).map(([name, content]) => [
    name,
    new Uint8Array(Buffer.from(content)),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}

export function buildArchive(fields = {}, files = {}) {
  return createZip({ 'data.json': JSON.stringify(buildDocument(fields)), ...files });
}

export function readZip(archive) {
  return unzipSync(new Uint8Array(archive));
}

export function readDocument(archive) {
  return JSON.parse(strFromU8(readZip(archive)['data.json']));
}

export function renameEntries(files, getName) {
  return Object.fromEntries(Object.entries(files).map(([name, bytes]) => [getName(name), bytes]));
}
