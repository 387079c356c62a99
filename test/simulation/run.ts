/** `npm run test:simulation -- [--seed 7]... [--operations 25000]` */
import { parseArgs } from 'node:util';

import { type RealServer, startRealServer } from '../real-server';
import { Environment } from './environment';
import { type Episode, EPISODES, Simulation } from './simulation';

const START_TIME = Date.parse('2027-01-10T02:00:00.000Z');
const MAX_EPISODE_LENGTH = 5_000;
const MIN_EPISODE_COUNT = 2;

function parseCount(optionName: string, text: string): number {
  if (!/^\d+$/.test(text)) throw new RangeError(`--${optionName} must be a whole number: ${text}`);
  return Number(text);
}

/** Episodes rotate from an offset that the seed gives, so that a few short seeds cover them all. */
function selectEpisode(seed: number, episodeIndex: number): Episode {
  return EPISODES[(seed + episodeIndex) % EPISODES.length] ?? 'ordinary';
}

async function runSeed(server: RealServer, seed: number, operationCount: number): Promise<boolean> {
  const startTime = Date.now();
  const simulation = await Simulation.create(new Environment(server, seed, START_TIME));
  const episodeLength = Math.min(MAX_EPISODE_LENGTH, operationCount / MIN_EPISODE_COUNT);
  try {
    for (let index = 0; simulation.operationCount < operationCount; index += 1) {
      await simulation.runEpisode(selectEpisode(seed, index), episodeLength);
      if (episodeLength === MAX_EPISODE_LENGTH) {
        console.log(`Seed ${seed}: invariants hold after ${simulation.operationCount} operations`);
      }
    }
  } catch (error) {
    console.error(`Seed ${seed} FAILED at operation ${simulation.operationCount}:`, error);
    console.error(
      `Replay: npm run test:simulation -- --seed ${seed} --operations ${operationCount}`,
    );
    return false;
  }
  const seconds = Math.round((Date.now() - startTime) / 1000);
  const events = [...simulation.eventCounts].sort().map(([name, count]) => `${name} ${count}`);
  console.log(`Seed ${seed} passed: ${simulation.operationCount} operations in ${seconds} s`);
  console.log(`  ${events.join(', ')}`);
  return true;
}

async function runSimulation(): Promise<void> {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', multiple: true, default: ['0', '1', '2'] },
      operations: { type: 'string', default: '400' },
    },
  });
  const seeds = values.seed.map((text) => parseCount('seed', text));
  const operationCount = parseCount('operations', values.operations);
  const server = await startRealServer();
  try {
    for (const seed of seeds) {
      if (!(await runSeed(server, seed, operationCount))) process.exitCode = 1;
    }
  } finally {
    await server.stop();
  }
}

void runSimulation();
