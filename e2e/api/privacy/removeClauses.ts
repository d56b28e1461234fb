/** Runs the property test once per clause, with that clause removed in memory, and fails if a run finds no difference. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createVitest } from 'vitest/node';

import { type Clause, CLAUSES } from './clauses';

const modifiedSourceByPath = new Map<string, string>();
const vitest = await createVitest(
  'test',
  { watch: false, reporters: [{}] },
  {
    plugins: [
      {
        name: 'remove-clause',
        enforce: 'pre',
        load: id => modifiedSourceByPath.get(id),
      },
    ],
  },
);
const specifications = await vitest.globTestSpecifications([
  'e2e/api/privacyModel.test.ts',
]);

async function runPropertyTest() {
  const { testModules } = await vitest.runTestSpecifications(specifications);
  const [testCase] = testModules.flatMap(({ children }) => [
    ...children.allTests(),
  ]);
  return testCase?.result();
}

/** Returns the first difference from the model, if the test finds one. */
async function runWithoutClause({
  fileName,
  source,
  replacement,
}: Clause): Promise<string | undefined> {
  const filePath = path.resolve('backend/src/repository', fileName);
  const parts = readFileSync(filePath, 'utf8').split(source);
  if (parts.length !== 2) {
    throw new Error(`${fileName} must contain ${source} exactly once`);
  }
  modifiedSourceByPath.set(filePath, parts.join(replacement));
  vitest.invalidateFile(filePath);
  const result = await runPropertyTest();
  modifiedSourceByPath.delete(filePath);
  vitest.invalidateFile(filePath);

  return result?.errors?.[0]?.cause?.message;
}

if ((await runPropertyTest())?.state !== 'passed') {
  await vitest.close();
  throw new Error('the property test must pass with no clause removed');
}

const [sourceFilter = ''] = process.argv.slice(2);
const clauses = CLAUSES.filter(({ source }) => source.includes(sourceFilter));
let detectedCount = 0;
for (const clause of clauses) {
  const difference = await runWithoutClause(clause);
  // A 500 would show that the replacement broke the SQL, not that the test noticed the missing clause.
  const isDetected =
    difference !== undefined && !difference.includes('internal_error');
  detectedCount += Number(isDetected);
  console.log(
    `${isDetected ? 'detected' : 'MISSED'}  ${clause.fileName}  ${clause.source}\n  ${difference?.slice(0, 120) ?? 'no difference'}`,
  );
}
await vitest.close();
console.log(`${detectedCount} of ${clauses.length} removed clauses detected`);
process.exitCode = detectedCount === clauses.length ? 0 : 1;
