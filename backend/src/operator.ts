import { loadConfig } from './config/config';
import { runOperatorCommand } from './handlers/operatorCommands';
import { createProductionDependencies } from './server/productionDependencies';

try {
  const dependencies = createProductionDependencies(loadConfig());
  try {
    console.log(await runOperatorCommand(dependencies, process.argv.slice(2)));
  } finally {
    await dependencies.db.destroy();
  }
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
}
