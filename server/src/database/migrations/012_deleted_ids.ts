const TABLE_NAMES = ['groups', 'messages', 'posts', 'comments'];

function buildTriggersSql(tableName: string): string {
  return `
-- A cascade has a trigger depth above 0. Its rows need no record, since their parent is gone.
CREATE TRIGGER ${tableName}_record_deleted_id AFTER DELETE ON ${tableName}
  FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION record_deleted_id();
-- AFTER, so that an insertion that waited for a concurrent deletion sees its record.
CREATE TRIGGER ${tableName}_reject_deleted_id AFTER INSERT ON ${tableName}
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_id();
`;
}

export const DELETED_IDS_SQL = `
-- The client-generated ids of deleted rows, which a late retry must not create again.
CREATE TABLE deleted_ids (id uuid PRIMARY KEY);

CREATE FUNCTION record_deleted_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO deleted_ids VALUES (OLD.id) ON CONFLICT DO NOTHING;
  RETURN NULL;
END;
$$;

CREATE FUNCTION reject_deleted_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM deleted_ids WHERE id = NEW.id) THEN
    RAISE EXCEPTION 'id % belongs to a deleted row', NEW.id
      USING ERRCODE = 'unique_violation', CONSTRAINT = 'deleted_ids_pkey';
  END IF;
  RETURN NULL;
END;
$$;
${TABLE_NAMES.map(buildTriggersSql).join('')}`;
