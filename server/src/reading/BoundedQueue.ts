import { ServiceUnavailableException } from '@nestjs/common';
import { Semaphore } from 'async-mutex';

interface QueueOptions {
  /** The maximum count of running and waiting tasks together. */
  capacity: number;
  concurrency: number;
}

export class BoundedQueue {
  private readonly capacity: number;
  private readonly semaphore: Semaphore;
  private taskCount = 0;

  constructor({ capacity, concurrency }: QueueOptions) {
    this.capacity = capacity;
    this.semaphore = new Semaphore(concurrency);
  }

  /** Runs tasks in arrival order. Skips `task` and rejects if `signal` aborts before it starts. */
  async runTask<Result>(task: () => Promise<Result>, signal: AbortSignal): Promise<Result> {
    if (this.taskCount >= this.capacity) {
      throw new ServiceUnavailableException('The recognition queue is full. Retry shortly.');
    }
    this.taskCount++;
    try {
      return await this.semaphore.runExclusive(() => {
        signal.throwIfAborted();
        return task();
      });
    } finally {
      this.taskCount--;
    }
  }
}
