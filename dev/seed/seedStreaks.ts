import type { SeedContext } from './seedContext';

export async function seedStreaks(_context: SeedContext): Promise<void> {}
