import { revealOverdueGames } from '../services/guessGames';
import { defineScheduledTask, type Task } from './task';

export const gameTasks: Task[] = [
  defineScheduledTask('revealOverdueGames', '* * * * *', revealOverdueGames),
];
