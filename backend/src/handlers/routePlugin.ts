import { noContentSchema } from '@sameroll/contracts/common';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { Dependencies } from '../services/dependencies';

export type RoutePlugin = FastifyPluginAsyncZod<{ dependencies: Dependencies }>;

export const NO_CONTENT_RESPONSE = { 204: noContentSchema };
