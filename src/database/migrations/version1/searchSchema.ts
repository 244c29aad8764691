export const searchSchema = [
  `CREATE VIRTUAL TABLE record_search USING fts5 (
    primary_text, secondary_text, tokenize = 'unicode61 remove_diacritics 2'
  )`,
];
