export const taskSchema = [
  `CREATE TABLE maintenance_tasks (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
    record_id TEXT REFERENCES records (id) ON DELETE SET NULL,
    interval_value INTEGER NOT NULL CHECK (interval_value BETWEEN 1 AND 999),
    interval_unit TEXT NOT NULL CHECK (interval_unit IN ('day', 'week', 'month', 'year')),
    next_due TEXT NOT NULL CHECK (next_due IS date(next_due)),
    notes TEXT,
    active INTEGER NOT NULL CHECK (active IN (0, 1))
  ) STRICT`,
  'CREATE INDEX maintenance_tasks_by_due_date ON maintenance_tasks (active, next_due)',
  'CREATE INDEX maintenance_tasks_by_record ON maintenance_tasks (record_id)',

  `CREATE TABLE task_completions (
    id TEXT PRIMARY KEY,
    task_id TEXT NOT NULL REFERENCES maintenance_tasks (id) ON DELETE CASCADE,
    done_on TEXT NOT NULL CHECK (done_on IS date(done_on)),
    note TEXT
  ) STRICT`,
  'CREATE INDEX task_completions_by_task ON task_completions (task_id, done_on)',
];
