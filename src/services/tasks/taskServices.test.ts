import { addRecord, expirePlan } from '../../../test/support/builders';
import { addTask, getStoredTask } from '../../../test/support/taskBuilders';
import { createTestDevice } from '../../../test/support/testDevice';
import { toTaskFormValues } from '../../domain/taskForm';
import { ReadOnlyError } from '../editingRights';
import { deleteRecord } from '../records/deleteRecord';
import { completeTask, deleteCompletion, undoCompletion } from './completeTask';
import { deleteTask, saveTask, setTaskActive } from './editTask';

let device;
let taskId;
let values;

beforeEach(async () => {
  device = await createTestDevice();
  taskId = await addTask(device, { nextDue: '2027-01-02' });
  values = toTaskFormValues(await getStoredTask(device, taskId));
});

it('rejects a completion dated after today', async () => {
  await expect(completeTask(device, { taskId, doneOn: '2027-01-09' })).rejects.toThrow(
    'Choose today or an earlier day.',
  );
});

it('logs no completion when the due date cannot be written', async () => {
  await device.database.execute(
    `CREATE TRIGGER fail_update BEFORE UPDATE ON maintenance_tasks
     BEGIN SELECT RAISE(ABORT, 'update failed'); END`,
  );

  await expect(completeTask(device, { taskId })).rejects.toThrow('update failed');

  expect((await getStoredTask(device, taskId)).completions).toEqual([]);
});

it('keeps a due date that was edited between a completion and its undo', async () => {
  const result = await completeTask(device, { taskId });
  await saveTask(device, { taskId, values: { ...values, nextDue: '2027-07-01' } });

  await undoCompletion(device, result);

  expect(await getStoredTask(device, taskId)).toMatchObject({
    nextDue: '2027-07-01',
    completions: [],
  });
});

it('undoes only the second of two completions on one day', async () => {
  const { completionId } = await completeTask(device, { taskId });

  await undoCompletion(device, await completeTask(device, { taskId }));

  expect(await getStoredTask(device, taskId)).toMatchObject({
    nextDue: '2027-02-08',
    completions: [{ id: completionId }],
  });
});

it('keeps a task paused when it is edited', async () => {
  await setTaskActive(device, { taskId, isActive: false });

  await saveTask(device, { taskId, values });

  expect((await getStoredTask(device, taskId)).isActive).toBe(false);
});

it('saves a task unlinked when its record was deleted during editing', async () => {
  const record = await addRecord(device);
  await deleteRecord(device, record.id);

  await saveTask(device, { taskId, values: { ...values, recordId: record.id } });

  expect((await getStoredTask(device, taskId)).recordId).toBeNull();
});

it('does not recreate a deleted task on save', async () => {
  await deleteTask(device, taskId);

  await expect(saveTask(device, { taskId, values })).rejects.toThrow('No task has id');
});

it.each([
  ['saveTask', () => saveTask(device, { values })],
  ['setTaskActive', () => setTaskActive(device, { taskId, isActive: false })],
  ['deleteTask', () => deleteTask(device, taskId)],
  ['completeTask', () => completeTask(device, { taskId })],
  ['undoCompletion', result => undoCompletion(device, result)],
  ['deleteCompletion', result => deleteCompletion(device, result.completionId)],
])('refuses %s in read-only mode', async (_name, runService) => {
  const result = await completeTask(device, { taskId });
  await expirePlan(device);

  await expect(runService(result)).rejects.toThrow(ReadOnlyError);
});
