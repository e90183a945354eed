import { readFileSync } from 'node:fs';

import { replayScenario, type Scenario } from './replayScenario';

const scenarioPaths = process.argv.slice(2);
if (scenarioPaths.length === 0) {
  console.error('Usage: npm run replay -- SCENARIO.json...');
  process.exitCode = 1;
}
for (const scenarioPath of scenarioPaths) {
  const scenario = JSON.parse(readFileSync(scenarioPath, 'utf8')) as Scenario;
  console.log(JSON.stringify(replayScenario(scenario)));
}
