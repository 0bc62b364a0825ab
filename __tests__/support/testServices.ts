import {AxiosError, type AxiosInstance} from 'axios';

import {ApiStub} from '../../dev/api-stub/ApiStub';
import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import {createHttpClient} from '../../src/api/httpClient';

/** Monday 2027-01-11, while the gold market is open. */
export const NOW = Date.parse('2027-01-11T14:41:00Z');

function createStubClient(stub: ApiStub): AxiosInstance {
  const http = createHttpClient('');
  http.defaults.adapter = async config => {
    const {status, body, etag} = await stub.handleRequest(
      http.getUri(config),
      config.headers.get('If-None-Match')?.toString(),
    );
    if (!config.validateStatus?.(status)) {
      throw new AxiosError(`Request failed with status ${status}`);
    }
    return {status, statusText: '', data: body, headers: {etag}, config};
  };
  return http;
}

export interface TestEnvironment {
  stub: ApiStub;
  services: FakeServices;
}

/**
 * Installs fake timers at `NOW`, and returns fakes with gold at 2000 USD and a
 * premium user. For a free user, set `services.billing.ownedPlan` to null.
 */
export function createTestEnvironment(): TestEnvironment {
  jest.useFakeTimers({now: NOW});
  const stub = new ApiStub({now: NOW});
  const services = createFakeServices(createStubClient(stub));
  services.billing.ownedPlan = 'yearly';
  return {stub, services};
}
