import type { SeedContext } from './seedContext';

export async function seedInstants(_context: SeedContext): Promise<void> {}
