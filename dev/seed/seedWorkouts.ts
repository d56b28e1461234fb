import type { SeedContext } from './seedContext';

export async function seedWorkouts(_context: SeedContext): Promise<void> {}
