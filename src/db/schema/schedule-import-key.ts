/** A payload that an earlier app version preserved may already hold the field, and is not pulled again. */
export const ADD_SCHEDULE_IMPORT_KEY = `
ALTER TABLE schedules ADD COLUMN importKey TEXT;
UPDATE schedules SET importKey = (
  SELECT payload ->> '$.fields.importKey' FROM sync_preserved_payloads
  WHERE recordType = 'schedule' AND id = schedules.id AND isReadable
);
`;
