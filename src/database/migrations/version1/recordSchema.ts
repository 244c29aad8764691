export const recordSchema = [
  `CREATE TABLE rooms (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    name_key TEXT NOT NULL UNIQUE
  ) STRICT`,

  `CREATE TABLE tags (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    name_key TEXT NOT NULL UNIQUE
  ) STRICT`,

  // row_id is declared so that VACUUM keeps it; the search index refers to it.
  `CREATE TABLE records (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL CHECK (kind IN ('appliance', 'repair', 'paint', 'receipt', 'other')),
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
    title_key TEXT NOT NULL,
    room_id TEXT REFERENCES rooms (id) ON DELETE SET NULL,
    brand TEXT,
    model TEXT,
    serial TEXT,
    event_date TEXT CHECK (event_date IS date(event_date)),
    cost_cents INTEGER CHECK (cost_cents >= 0),
    currency TEXT NOT NULL CHECK (currency GLOB '[A-Z][A-Z][A-Z]'),
    warranty_expires TEXT CHECK (warranty_expires IS date(warranty_expires)),
    contractor_name TEXT,
    contractor_phone TEXT CHECK (length(contractor_phone) BETWEEN 7 AND 20),
    notes TEXT,
    parent_record_id TEXT REFERENCES records (id) ON DELETE SET NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    CHECK (parent_record_id IS NULL OR (kind = 'repair' AND parent_record_id <> id))
  ) STRICT`,
  'CREATE INDEX records_by_updated_at ON records (updated_at)',
  'CREATE INDEX records_by_title ON records (title_key)',
  'CREATE INDEX records_by_event_date ON records (event_date)',
  'CREATE INDEX records_by_room ON records (room_id)',
  'CREATE INDEX records_by_parent ON records (parent_record_id, event_date) WHERE parent_record_id IS NOT NULL',
  'CREATE INDEX records_by_warranty ON records (warranty_expires) WHERE warranty_expires IS NOT NULL',
  `CREATE INDEX records_by_contractor ON records (contractor_name, contractor_phone, updated_at)
    WHERE contractor_name IS NOT NULL`,

  `CREATE TABLE paint_details (
    record_id TEXT PRIMARY KEY REFERENCES records (id) ON DELETE CASCADE,
    paint_brand TEXT NOT NULL,
    color_name TEXT NOT NULL,
    color_code TEXT,
    sheen TEXT NOT NULL
      CHECK (sheen IN ('flat', 'matte', 'eggshell', 'satin', 'semi-gloss', 'gloss', 'other'))
  ) STRICT`,

  `CREATE TABLE record_tags (
    record_id TEXT NOT NULL REFERENCES records (id) ON DELETE CASCADE,
    tag_id TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
    PRIMARY KEY (record_id, tag_id)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX record_tags_by_tag ON record_tags (tag_id)',

  `CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    record_id TEXT NOT NULL REFERENCES records (id) ON DELETE CASCADE,
    sort_index INTEGER NOT NULL CHECK (sort_index >= 0),
    file_path TEXT NOT NULL UNIQUE,
    thumbnail_path TEXT NOT NULL UNIQUE,
    role TEXT NOT NULL CHECK (role IN ('label', 'receipt', 'invoice', 'paint_lid', 'other')),
    width INTEGER NOT NULL CHECK (width > 0),
    height INTEGER NOT NULL CHECK (height > 0),
    created_at TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX photos_by_record ON photos (record_id, sort_index)',

  `CREATE TABLE ai_suggestions (
    record_id TEXT REFERENCES records (id) ON DELETE CASCADE,
    photo_id TEXT NOT NULL REFERENCES photos (id) ON DELETE CASCADE,
    field TEXT NOT NULL,
    value TEXT NOT NULL,
    confidence REAL NOT NULL CHECK (confidence BETWEEN 0 AND 1),
    accepted INTEGER NOT NULL CHECK (accepted IN (0, 1)),
    PRIMARY KEY (photo_id, field)
  ) STRICT`,
  'CREATE INDEX ai_suggestions_by_record ON ai_suggestions (record_id)',

  'CREATE TABLE file_deletion_queue (path TEXT PRIMARY KEY) STRICT, WITHOUT ROWID',
];
