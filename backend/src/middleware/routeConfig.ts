import type { Feature } from '@sameroll/contracts/limits';

import type { Session } from '../repository/sessions';

declare module 'fastify' {
  /** What a route declares in `config`. Every default is the strictest choice. */
  interface FastifyContextConfig {
    /** 'public' needs no token and 'account' no profile. The default needs both. */
    access?: 'public' | 'account';
    /** Whether the route works during a teen's quiet hours or after the daily limit. */
    isAllowedWhenLocked?: boolean;
    /** The parental toggle that turns the route off. */
    feature?: Feature;
    /** For the OpenAPI document: the media type of a response that is not JSON. */
    binaryResponseType?: string;
  }

  interface FastifyRequest {
    /** Unset on public routes. */
    session: Session;
  }
}
