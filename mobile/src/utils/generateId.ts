import { v4 } from 'uuid';

/** The app generates the id of everything it creates, which makes a repeated request harmless. */
export function generateId(): string {
  return v4();
}
