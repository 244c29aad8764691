import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { searchProblem } from '../src/database/problemSearch';
import { RECORD_KINDS, SHEENS } from '../src/domain/record';
import { addRecord } from '../test/support/builders';
import { createTestDevice, type TestDevice } from '../test/support/testDevice';

const textSchema = z
  .string()
  .nullish()
  .transform(text => text ?? '');
const nullableTextSchema = z.string().nullable().default(null);

const recordSchema = z.object({
  key: z.string(),
  /** The `key` of the record that this repair is linked to. */
  parent: nullableTextSchema,
  kind: z.enum(RECORD_KINDS),
  title: z.string(),
  room: nullableTextSchema,
  brand: textSchema,
  model: textSchema,
  serial: textSchema,
  eventDate: nullableTextSchema,
  warrantyExpires: nullableTextSchema,
  contractorName: textSchema,
  contractorPhone: textSchema,
  tags: z.array(z.string()).default([]),
  notes: textSchema,
  paint: z
    .object({
      paintBrand: textSchema,
      colorName: textSchema,
      colorCode: textSchema,
      sheen: z.enum(SHEENS).default('other'),
    })
    .prefault({}),
});

const householdSchema = z.object({ records: z.array(recordSchema) });

const queriesSchema = z.object({
  queries: z.array(
    z.object({
      category: z.string().default('all'),
      query: z.string(),
      /** The `key` of the first result, or null for no result. */
      expected: z.string().nullable(),
    }),
  ),
});

function readJsonFile(path: string): unknown {
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** Saves `records` through the app's services, and returns their keys by record id. */
async function saveHousehold(device: TestDevice, records: z.output<typeof recordSchema>[]) {
  const idsByKey = new Map<string, string>();
  const parentsFirst = records.toSorted(
    (first, second) => Number(first.parent !== null) - Number(second.parent !== null),
  );
  for (const { key, parent, room, tags, paint, ...fields } of parentsFirst) {
    const parentRecordId = parent === null ? null : idsByKey.get(parent);
    if (parentRecordId === undefined)
      throw new Error(`Record "${key}" has an unknown parent "${parent}"`);

    const { paintBrand, ...paintFields } = paint;
    const { id } = await addRecord(device, {
      ...fields,
      ...paintFields,
      brand: paintBrand || fields.brand,
      roomName: room,
      tagNames: tags,
      parentRecordId,
    });
    idsByKey.set(key, id);
  }
  return new Map([...idsByKey].map(([key, id]) => [id, key]));
}

function printScore(label: string, outcomes: { isCorrect: boolean }[]) {
  const correctCount = outcomes.filter(outcome => outcome.isCorrect).length;
  console.log(`${label}: ${correctCount}/${outcomes.length}`);
}

/** Prints each query whose first result is wrong, then the scores by category and in total. */
async function evaluateSearch(householdPath: string, queriesPath: string) {
  const { records } = householdSchema.parse(readJsonFile(householdPath));
  const { queries } = queriesSchema.parse(readJsonFile(queriesPath));
  const device = await createTestDevice();
  const keysById = await saveHousehold(device, records);

  const outcomes: { category: string; isCorrect: boolean }[] = [];
  for (const { category, query, expected } of queries) {
    const [firstMatch] = (await searchProblem(device.database, query)).matches;
    const actual = firstMatch ? keysById.get(firstMatch.id) : null;
    if (actual !== expected) console.log(`miss: "${query}" gave ${actual}, expected ${expected}`);
    outcomes.push({ category, isCorrect: actual === expected });
  }
  for (const category of new Set(queries.map(query => query.category))) {
    printScore(
      category,
      outcomes.filter(outcome => outcome.category === category),
    );
  }
  printScore('top-1', outcomes);
}

const [householdPath, queriesPath] = process.argv.slice(2);
if (householdPath && queriesPath) {
  void evaluateSearch(householdPath, queriesPath);
} else {
  console.error('Usage: npm run evaluate:search -- HOUSEHOLD.json QUERIES.json');
  process.exitCode = 2;
}
