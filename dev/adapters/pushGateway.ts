import type { PushGateway } from '../../src/adapters/pushGateway';

type PushGatewayCall = { method: 'register'; userId: string } | { method: 'unregister' };

export interface FakePushGateway extends PushGateway {
  calls: PushGatewayCall[];
}

export function createFakePushGateway(): FakePushGateway {
  const calls: PushGatewayCall[] = [];

  return {
    calls,

    register(userId) {
      calls.push({ method: 'register', userId });
      return Promise.resolve();
    },

    unregister() {
      calls.push({ method: 'unregister' });
      return Promise.resolve();
    },
  };
}
