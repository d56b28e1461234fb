import type { Page } from '@sameroll/contracts/common';
import type { ErrorResponse } from '@sameroll/contracts/errors';
import {
  requireSuccess,
  type TestClient,
} from '@sameroll/dev/testing/testClient';
import { expect } from 'vitest';

import { ALBUM_READ_PATHS } from './albumReadPaths';
import { CHAT_READ_PATHS } from './chatReadPaths';
import type { Coverage } from './Coverage';
import { findHiddenIds } from './hiddenIds';
import { POST_READ_PATHS } from './postReadPaths';
import { REFUSED } from './readPath';
import type { StepContext } from './StepContext';

export const READ_PATHS = [
  ...POST_READ_PATHS,
  ...ALBUM_READ_PATHS,
  ...CHAT_READ_PATHS,
];

async function fetchAllPages(viewer: TestClient, url: string) {
  const response = await viewer.get<Partial<Page<unknown>>>(url);
  let cursor = response.body.nextCursor;
  while (cursor) {
    const page = await requireSuccess(
      viewer.get<Page<unknown>>(`${url}?cursor=${cursor}`),
    );
    response.body.items?.push(...page.items);
    cursor = page.nextCursor;
  }
  return response;
}

function classifyError({ code }: ErrorResponse): string {
  return code === 'not_found' || code === 'feature_disabled' ? REFUSED : code;
}

/** Compares one read with the model. It picks the outcome before the case, so that rare outcomes are read often. */
export async function verifyRead(
  context: StepContext,
  coverage: Coverage,
): Promise<void> {
  const path = context.pickItem(READ_PATHS);
  const cases = context
    .listActiveUsers()
    .flatMap(viewer =>
      path
        .listCases(context.getRules(viewer.id))
        .map(readCase => ({ ...readCase, viewer })),
    );
  if (cases.length === 0) {
    return;
  }
  const outcome = context.pickItem([
    ...new Set(cases.map(item => item.outcome)),
  ]);
  const { viewer, url, predictResult } = context.pickItem(
    cases.filter(item => item.outcome === outcome),
  );

  const { status, body } = await fetchAllPages(viewer, url);

  const description = `${path.name} (${outcome})`;
  const result =
    status === 200
      ? await path.extractResult(body)
      : classifyError(body as ErrorResponse);
  expect(result, description).toEqual(predictResult());
  if (status === 200 && !Buffer.isBuffer(body)) {
    const outcomes = context.getRules(viewer.id).checkAllIds();
    expect(
      findHiddenIds(body, outcomes),
      `hidden ids in ${path.name}: ${JSON.stringify(body)}`,
    ).toEqual([]);
  }
  coverage.incrementCount(path.name, outcome);
}
