import { deleteUnreferencedWorkouts } from '../services/workouts';
import { defineScheduledTask, type Task } from './task';

export const workoutTasks: Task[] = [
  defineScheduledTask(
    'deleteUnreferencedWorkouts',
    '25 * * * *',
    deleteUnreferencedWorkouts,
  ),
];
