import type { Phone } from '../browser/openPhone';
import type { SeedUserKey } from '../seed/seedUsers';

/** Each file in scenarios/ exports `runScenario(context: ScenarioContext)`. */
export interface ScenarioContext {
  /** Opens another phone, signed in as a seeded user or signed out. */
  openPhone: (userKey?: SeedUserKey) => Promise<Phone>;
  /** Saves the current screen of phone in each selected palette and size. */
  captureScreen: (phone: Phone, screenName: string) => Promise<void>;
}
