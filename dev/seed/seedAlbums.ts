import type { SeedContext } from './seedContext';

export async function seedAlbums(_context: SeedContext): Promise<void> {}
