import type { Database } from '../../src/adapters/Database';
import { insertCompletion } from '../../src/database/taskCompletions';
import { upsertTask } from '../../src/database/taskWrites';
import { addInterval, type CalendarDate } from '../../src/domain/calendarDate';
import { createRandomGenerator, getGeneratedId } from './generateHousehold';

export const RECORDS_PER_TASK = 10;
export const COMPLETIONS_PER_TASK = 10;

export function getGeneratedTaskId(index: number): string {
  return `task-${index}`;
}

/** Inserts seeded tasks, with their history, for a generated household of `recordCount` records. */
export function generateTasks(
  database: Database,
  recordCount: number,
  today: CalendarDate,
): Promise<void> {
  const getRandomInteger = createRandomGenerator(6);
  const addDays = (value: number) => addInterval(today, { value, unit: 'day' });
  return database.runTransaction(async transaction => {
    for (let taskIndex = 0; taskIndex < recordCount / RECORDS_PER_TASK; taskIndex++) {
      const taskId = getGeneratedTaskId(taskIndex);
      await upsertTask(transaction, taskId, {
        title: `Inspection ${taskIndex}`,
        recordId: getGeneratedId(getRandomInteger(recordCount)),
        intervalValue: 1 + getRandomInteger(12),
        intervalUnit: 'month',
        nextDue: addDays(getRandomInteger(400) - 35),
        notes: null,
      });
      for (let index = 0; index < COMPLETIONS_PER_TASK; index++) {
        const doneOn = addDays(-getRandomInteger(3650));
        await insertCompletion(transaction, {
          id: `${taskId}-${index}`,
          taskId,
          doneOn,
          note: null,
        });
      }
    }
  });
}
