import { availableParallelism } from 'node:os';
import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';
import { createMemoryApi } from '../../../backend/test/support/memoryApi.js';
import { simulate } from './simulation/simulate.js';
import { createFakeClock } from './support/fakeClock.js';

// node app/test/node/soak.js [how many seeds] [first seed]

function shareOut() {
  const [count = 10_000, first = 1] = process.argv.slice(2).map(Number);
  const workers = Math.ceil(availableParallelism() / 2);
  let passed = 0;
  for (let index = 0; index < workers; index++) {
    const seeds = { from: first + index, below: first + count, step: workers };
    new Worker(new URL(import.meta.url), { workerData: seeds }).on('message', () => {
      passed += 1;
      if (passed % 500 === 0 || passed === count) console.log(`${passed} of ${count} seeds passed`);
    });
  }
}

async function runShare({ from, below, step }) {
  for (let seed = from; seed < below; seed += step) {
    await simulate(seed, createMemoryApi({ clock: createFakeClock() }).anotherPhone);
    parentPort.postMessage(seed);
  }
}

if (isMainThread) shareOut();
else await runShare(workerData);
