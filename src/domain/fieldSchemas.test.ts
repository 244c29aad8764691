import { notesSchema } from './fieldSchemas';

it('removes a pasted NUL character from notes and keeps the text after it', () => {
  expect(notesSchema.parse('Filter\0 size 16x25')).toBe('Filter size 16x25');
});
