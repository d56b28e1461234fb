export interface SeedUser {
  username: string;
  displayName: string;
  email: string;
  phone: string;
  age: number;
  /** Shown beside the test login. */
  description: string;
}

// The phone numbers are in a range reserved for fiction.
const SEED_USER_FIELDS = {
  rosa: ['rosa.m', 'Rosa Marin', '+12025550100', 27, 'member; start here'],
  maya: ['mayalq', 'Maya Lindqvist', '+12025550101', 26, 'friend of Rosa'],
  theo: ['theo.b', 'Theo Baptiste', '+12025550102', 29, 'friend of Rosa'],
  amara: ['amara.o', 'Amara Okafor', '+12025550103', 27, 'friend of Rosa'],
  kenji: ['kenji_m', 'Kenji Mori', '+12025550104', 28, 'friend of Rosa'],
  noor: [
    'noor.h',
    'Noor Haddad',
    '+12025550105',
    25,
    'has sent Rosa a request',
  ],
  jonas: ['jonasw', 'Jonas Weber', '+12025550106', 30, 'has no friends yet'],
  sam: ['sam.m', 'Sam Marin', '+12025550107', 15, 'teen'],
  elena: ['elena.m', 'Elena Marin', '+12025550108', 52, "Sam's parent"],
} as const;

export type SeedUserKey = keyof typeof SEED_USER_FIELDS;

/** The test logins. */
export const SEED_USERS: (SeedUser & { key: SeedUserKey })[] = Object.entries(
  SEED_USER_FIELDS,
).map(([key, [username, displayName, phone, age, description]]) => ({
  key: key as SeedUserKey,
  email: `${key}@example.com`,
  username,
  displayName,
  phone,
  age,
  description,
}));
