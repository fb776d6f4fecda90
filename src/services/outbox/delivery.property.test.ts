import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { Outbox } from './Outbox';
import { OutboxDispatcher } from './OutboxDispatcher';
import { createNetworkError, createResponseError } from '../api/ApiError';
import { UserStorage } from '../storage/UserStorage';

const ORDERING_KEYS = ['first', 'second', 'third'];
const MAX_BACKOFF_MS = 30_000;

const stepArbitrary = fc.record({
  name: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom('enqueueWrite', 'answerRequest') },
    { weight: 1, arbitrary: fc.constantFrom('advanceTime', 'toggleOnline', 'restartApp') },
  ),
  key: fc.constantFrom(...ORDERING_KEYS),
  outcome: fc.constantFrom('accepted', 'responseLost', 'requestLost', 'serverError'),
});

/** The real outbox and dispatcher, on a network whose requests the test answers one by one. */
class Simulation {
  enqueuedWrites = [];
  receivedWrites = [];
  acknowledgedWrites = [];
  openRequests = [];
  isOnline = true;

  operation = {
    type: 'write',
    getOrderingKey: ({ key }) => key,
    send: (write) =>
      new Promise((resolve, reject) => this.openRequests.push({ write, resolve, reject })),
  };

  async restartApp() {
    this.dispatcher?.pause();
    this.openRequests = [];

    this.outbox = await Outbox.load(new UserStorage('user-1', 'outbox'));
    this.dispatcher = new OutboxDispatcher({
      operations: [this.operation],
      context: { outbox: this.outbox },
      prepareAttempt: async () => undefined,
      onAttemptFailed: () => undefined,
    });
    this.setOnline(this.isOnline);
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    if (isOnline) {
      this.dispatcher.resume();
    } else {
      this.dispatcher.pause();
    }
  }

  toggleOnline() {
    this.setOnline(!this.isOnline);
  }

  advanceTime() {
    return jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);
  }

  enqueueWrite({ key }) {
    const write = { key, id: this.enqueuedWrites.length };
    this.enqueuedWrites.push(write);
    return this.outbox.enqueue(this.operation, write);
  }

  // The newest request is answered first, which reorders writes if two of one key are ever open.
  answerRequest({ key, outcome }) {
    const request = this.openRequests.findLast(({ write }) => write.key === key);
    if (!request) {
      return;
    }
    this.openRequests = this.openRequests.filter((other) => other !== request);

    if (outcome === 'accepted' || outcome === 'responseLost') {
      this.receivedWrites.push(request.write);
    }
    if (outcome === 'accepted') {
      this.acknowledgedWrites.push(request.write);
      request.resolve();
    } else {
      request.reject(outcome === 'serverError' ? createResponseError(503) : createNetworkError());
    }
  }

  async acceptRemainingWrites() {
    this.setOnline(true);
    for (const { key } of this.enqueuedWrites) {
      await this.advanceTime();
      this.answerRequest({ key, outcome: 'accepted' });
    }
    await this.advanceTime();
  }
}

async function runSimulation(steps) {
  await AsyncStorage.clear();
  const simulation = new Simulation();
  await simulation.restartApp();

  for (const step of steps) {
    await simulation[step.name](step);
    await jest.advanceTimersByTimeAsync(0);
  }
  await simulation.acceptRemainingWrites();
  return simulation;
}

function getWriteIds(writes, orderingKey) {
  return writes.filter(({ key }) => key === orderingKey).map(({ id }) => id);
}

/** A write that directly follows itself has no effect, because the server is idempotent. */
function omitRepeats(ids) {
  return ids.filter((id, index) => id !== ids[index - 1]);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('delivers each write once and in order, for any sends, failures and restarts', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { enqueuedWrites, receivedWrites, acknowledgedWrites, outbox } =
      await runSimulation(steps);

    for (const key of ORDERING_KEYS) {
      const expectedIds = getWriteIds(enqueuedWrites, key);
      expect(omitRepeats(getWriteIds(receivedWrites, key))).toEqual(expectedIds);
      expect(getWriteIds(acknowledgedWrites, key)).toEqual(expectedIds);
    }
    expect(outbox.getAllEntries()).toEqual([]);
  });

  await fc.assert(property, { seed: 1, numRuns: 200 });
});
