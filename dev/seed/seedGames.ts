import type { SeedContext } from './seedContext';

export async function seedGames(_context: SeedContext): Promise<void> {}
