import { completeTask, deleteCompletion } from '../services/tasks/completeTask';
import { deleteTask, saveTask, setTaskActive } from '../services/tasks/editTask';
import { useSaveMutation, useWriteMutation } from './useWriteMutation';

export function useSaveTask() {
  return useSaveMutation(saveTask);
}

export function useSetTaskActive() {
  return useWriteMutation(setTaskActive, 'Couldn’t change the task. Try again.');
}

export function useDeleteTask() {
  return useWriteMutation(deleteTask, 'Couldn’t delete the task. Try again.');
}

export function useDeleteCompletion() {
  return useWriteMutation(deleteCompletion, 'Couldn’t remove the entry. Try again.');
}

export function useMarkDone() {
  return useWriteMutation(completeTask, 'Couldn’t mark it done. Try again.');
}

/** Like `useMarkDone`, for a form that shows the mutation's `error` itself. */
export function useSaveCompletion() {
  return useWriteMutation(completeTask);
}
