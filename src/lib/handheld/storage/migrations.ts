/**
 * Script N upgrades schema version N to N + 1. A released script never changes: append another, and add a dump of the
 * new version to test/schema-versions.
 */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE settings (
     key TEXT PRIMARY KEY,
     value TEXT NOT NULL
   ) STRICT;

   -- The local copy of ERP data. A NULL value marks a closed record, so that an older copy cannot restore it.
   CREATE TABLE records (
     scope TEXT NOT NULL,
     type TEXT NOT NULL,
     key TEXT NOT NULL,
     version INTEGER NOT NULL,
     summary TEXT,
     value TEXT,
     PRIMARY KEY (scope, type, key)
   ) STRICT;

   CREATE TABLE sync_states (
     scope TEXT PRIMARY KEY,
     cursor INTEGER NOT NULL,
     floor INTEGER NOT NULL,
     data_as_of TEXT
   ) STRICT;

   -- Entries, shorts and drafts share one table, and a NULL value deletes its row, so that a scan is one statement.
   CREATE TABLE work_items (
     sequence INTEGER PRIMARY KEY,
     scope TEXT NOT NULL,
     document_id TEXT NOT NULL,
     type TEXT NOT NULL,
     key TEXT NOT NULL,
     value TEXT,
     UNIQUE (document_id, type, key, scope)
   ) STRICT;
   CREATE TRIGGER delete_inserted_null AFTER INSERT ON work_items WHEN new.value IS NULL
     BEGIN DELETE FROM work_items WHERE sequence = new.sequence; END;
   CREATE TRIGGER delete_updated_null AFTER UPDATE ON work_items WHEN new.value IS NULL
     BEGIN DELETE FROM work_items WHERE sequence = new.sequence; END;

   CREATE TABLE outbox (
     sequence INTEGER PRIMARY KEY,
     id TEXT NOT NULL UNIQUE,
     scope TEXT NOT NULL,
     replacement_id TEXT NOT NULL,
     author_name TEXT NOT NULL,
     delivery TEXT NOT NULL,
     payload TEXT NOT NULL
   ) STRICT;

   CREATE TABLE posted_history (
     sequence INTEGER PRIMARY KEY,
     company TEXT NOT NULL,
     id TEXT NOT NULL UNIQUE,
     stored_at TEXT NOT NULL,
     summary TEXT NOT NULL,
     payload TEXT NOT NULL
   ) STRICT;

   CREATE TABLE sscc_pool (
     sequence INTEGER PRIMARY KEY,
     company TEXT NOT NULL,
     gs1_prefix TEXT NOT NULL,
     sscc TEXT NOT NULL
   ) STRICT;`,

  `-- One row per change: the document's new state, and the entries and shorts that changed. Appending to a table
   -- without an index writes the fewest pages, and a scan waits for that write.
   CREATE TABLE work_log (
     sequence INTEGER PRIMARY KEY,
     scope TEXT NOT NULL,
     document_id TEXT NOT NULL,
     state TEXT NOT NULL,
     items TEXT NOT NULL
   ) STRICT;

   INSERT INTO work_log
   SELECT item.sequence, scope, document_id, state.value,
     iif(item.type = 'state', '[]', json_array(json_object('type', item.type, 'key', item.key, 'value', json(item.value))))
   FROM work_items AS item JOIN work_items AS state USING (scope, document_id)
   WHERE state.type = 'state';

   DROP TABLE work_items;

   -- Covers the document lists. Versions rise, so a refresh appends to it.
   CREATE INDEX document_listings ON records (scope, version, key, summary) WHERE summary IS NOT NULL;`,
];
