import { useEffect, useState } from 'react';

import type { SignInCode } from '../../backend/startDevBackend';
import { SEED_USERS } from '../../seed/seedUsers';
import { fetchSignInCodes } from '../controlClient';
import { Section } from './controls';

const POLL_INTERVAL_MS = 1_000;
const VISIBLE_CODE_COUNT = 3;

export function AccountSections() {
  const [codes, setCodes] = useState<SignInCode[]>([]);

  useEffect(() => {
    const timer = setInterval(
      () => fetchSignInCodes().then(setCodes, () => setCodes([])),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <Section title="Sign in as">
        <div className="row">
          {SEED_USERS.map(({ key, displayName, email, description }) => (
            <a
              key={key}
              href={`/?user=${key}`}
              title={`${email}: ${description}`}
            >
              {displayName}
            </a>
          ))}
        </div>
      </Section>
      <Section title="Sign-in codes">
        {codes.length === 0 && <p>Codes sent by e-mail or SMS appear here.</p>}
        {codes
          .slice(-VISIBLE_CODE_COUNT)
          .reverse()
          .map(({ address, code }) => (
            <p key={`${address} ${code}`}>
              <code>{code}</code> for {address}
            </p>
          ))}
      </Section>
    </>
  );
}
