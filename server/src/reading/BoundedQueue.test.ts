import { BoundedQueue } from './BoundedQueue';

const { signal: activeSignal } = new AbortController();

/** Returns a queue with room for one task behind a running one. */
function createBusyQueue() {
  const queue = new BoundedQueue({ capacity: 2, concurrency: 1 });
  let finishRunningTask;
  const result = new Promise(resolve => (finishRunningTask = resolve));
  queue.runTask(() => result, activeSignal);
  return { queue, finishRunningTask };
}

it('refuses a task beyond its capacity', async () => {
  const { queue } = createBusyQueue();
  queue.runTask(jest.fn(), activeSignal);

  await expect(queue.runTask(jest.fn(), activeSignal)).rejects.toThrow('queue is full');
});

it('never starts a waiting task whose signal aborts', async () => {
  const { queue, finishRunningTask } = createBusyQueue();
  const controller = new AbortController();
  const task = jest.fn();
  const result = queue.runTask(task, controller.signal);

  controller.abort(new Error('disconnected'));
  finishRunningTask();

  await expect(result).rejects.toThrow('disconnected');
  expect(task).not.toHaveBeenCalled();
});

it('regains the capacity of a failed task', async () => {
  const queue = new BoundedQueue({ capacity: 1, concurrency: 1 });
  await queue.runTask(() => Promise.reject(new Error('failed')), activeSignal).catch(() => {});

  expect(await queue.runTask(async () => 'result', activeSignal)).toBe('result');
});
