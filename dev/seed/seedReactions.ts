import type { SeedContext } from './seedContext';

export async function seedReactions(_context: SeedContext): Promise<void> {}
