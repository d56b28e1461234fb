import type { SeedContext } from './seedContext';

export async function seedParents(_context: SeedContext): Promise<void> {}
