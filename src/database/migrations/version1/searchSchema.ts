// Each table's rowid is `records.row_id`. The app normalizes the text, so the tokenizers only split it.
export const searchSchema = [
  `CREATE VIRTUAL TABLE record_search USING fts5 (
    title, product, details, tokenize = 'ascii', prefix = '1 2', columnsize = 0
  )`,
  `CREATE VIRTUAL TABLE record_search_stems USING fts5 (
    title, product, details, tokenize = 'porter ascii', columnsize = 0
  )`,
  `CREATE VIRTUAL TABLE record_search_identifiers USING fts5 (
    title, product, details, tokenize = 'trigram', columnsize = 0
  )`,
  'CREATE VIRTUAL TABLE record_search_terms USING fts5vocab (record_search, row)',
  `CREATE INDEX linked_repairs ON records (row_id, parent_record_id)
    WHERE parent_record_id IS NOT NULL`,
];
