import type { Page } from '@playwright/test';
import type { AxiosInstance } from 'axios';

import type { Phone } from '../browser/openPhone';
import type { SeedUserKey } from '../seed/seedUsers';

/** Each file in scenarios/ exports `runScenario(context: ScenarioContext)`, and gets its own copy of the seeded data. */
export interface ScenarioContext {
  /** Opens another phone, signed in as a seeded user or signed out. preparePage runs before the app starts. */
  openPhone: (
    userKey?: SeedUserKey,
    preparePage?: (page: Page) => Promise<void>,
  ) => Promise<Phone>;
  /** Saves the current screen of phone in each selected palette, screen size and text size. */
  captureScreen: (phone: Phone, screenName: string) => Promise<void>;
  /** Creates an API client, for a seeded user who needs no phone. */
  createClient: (userKey: SeedUserKey) => Promise<AxiosInstance>;
}
