import {
  type AddressInput,
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  CODE_RESEND_DELAY_SECONDS,
} from '@sameroll/contracts/auth';

import { generateNumericCode, hashWithSecret } from '../auth/secrets';
import { runTransaction } from '../db/transaction';
import type { Address } from '../repository/accounts';
import {
  deleteCode,
  recordAttempt,
  replaceCode,
} from '../repository/verificationCodes';
import { ServiceError } from '../utils/serviceError';
import { addDuration, subtractDuration } from '../utils/time';
import type { Dependencies } from './dependencies';
import { consumeSharedLimit } from './rateLimits';

const CODE_MAX_ATTEMPT_COUNT = 5;

export function getAddress({ email, phone = '' }: AddressInput): Address {
  return email
    ? { method: 'email', value: email }
    : { method: 'phone', value: phone };
}

function hashCode({ config }: Dependencies, address: Address, code: string) {
  return {
    addressHash: hashWithSecret(config.AUTH_SECRET, address.value),
    codeHash: hashWithSecret(config.AUTH_SECRET, `${address.value} ${code}`),
  };
}

async function deliverCode(
  { emailSender, smsSender }: Dependencies,
  address: Address,
  code: string,
): Promise<void> {
  const subject = `${code} is your Sameroll code`;
  const text = `${subject}. It works for ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`;
  if (address.method === 'email') {
    await emailSender.sendEmail({ to: address.value, subject, text });
  } else {
    await smsSender?.sendSms({ to: address.value, text });
  }
}

/** Behaves the same whether or not the address has an account. */
export async function sendCode(
  dependencies: Dependencies,
  address: Address,
  ipAddress: string,
): Promise<void> {
  const { db, clock, smsSender } = dependencies;
  if (address.method === 'phone' && !smsSender) {
    throw new ServiceError(
      'sms_unavailable',
      'phone codes require SMS_GATEWAY_URL',
    );
  }
  const code = generateNumericCode(CODE_LENGTH);
  const { addressHash, codeHash } = hashCode(dependencies, address, code);
  const createdAt = clock.getCurrentTime();
  const replaceBefore = subtractDuration(createdAt, {
    seconds: CODE_RESEND_DELAY_SECONDS,
  });

  await consumeSharedLimit(db, 'codesPerIpAddress', ipAddress);
  // One transaction, so that a refused request neither voids the current code nor spends a point.
  await runTransaction(db, async transaction => {
    if (
      !(await replaceCode(
        transaction,
        { addressHash, codeHash, createdAt },
        replaceBefore,
      ))
    ) {
      throw new ServiceError(
        'resend_too_soon',
        `a code was sent less than ${CODE_RESEND_DELAY_SECONDS} seconds ago`,
        {
          retryAfterSeconds: CODE_RESEND_DELAY_SECONDS,
        },
      );
    }
    await consumeSharedLimit(transaction, 'codesPerAddress', addressHash);
  });

  try {
    await deliverCode(dependencies, address, code);
  } catch (cause) {
    await deleteCode(db, addressHash, codeHash);
    throw new ServiceError(
      'delivery_failed',
      `the code could not be sent by ${address.method}`,
      { cause },
    );
  }
}

/** Throws unless code is the current code of the address. A code works once. */
export async function redeemCode(
  dependencies: Dependencies,
  address: Address,
  code: string,
): Promise<void> {
  const { db, clock } = dependencies;
  const { addressHash, codeHash } = hashCode(dependencies, address, code);
  const storedCode = await recordAttempt(db, addressHash);
  if (
    !storedCode ||
    storedCode.attemptCount > CODE_MAX_ATTEMPT_COUNT ||
    addDuration(storedCode.createdAt, { minutes: CODE_LIFETIME_MINUTES }) <=
      clock.getCurrentTime()
  ) {
    throw new ServiceError(
      'code_expired',
      'the address has no valid code; request a new one',
    );
  }
  if (!(await deleteCode(db, addressHash, codeHash))) {
    throw new ServiceError('code_incorrect', 'code does not match');
  }
}
