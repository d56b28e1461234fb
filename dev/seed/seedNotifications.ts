import type { SeedContext } from './seedContext';

export async function seedNotifications(_context: SeedContext): Promise<void> {}
