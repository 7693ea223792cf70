import { ProviderError } from '../../src/services/http/ProviderError';
import type { Scenario } from '../scenarios';

const DEFAULT_LATENCY_MS = 150;

/** Answers after a delay, or fails in the `offline` scenario. */
export async function simulateRequest<Result>(
  scenario: Scenario,
  buildResult: () => Result,
  latencyMs = DEFAULT_LATENCY_MS,
): Promise<Result> {
  if (scenario === 'offline') throw new ProviderError('network', 'Scenario offline has no connection.');
  await new Promise((resolve) => setTimeout(resolve, latencyMs));
  return buildResult();
}

export function throwServerError(): never {
  throw new ProviderError('httpStatus', 'Unexpected HTTP status 503.', 503);
}

/** A request of a quick view or road provider, which also fails in the `failingProviders` scenario. */
export function simulateProviderRequest<Result>(
  scenario: Scenario,
  buildResult: () => Result,
): Promise<Result> {
  return simulateRequest(scenario, scenario === 'failingProviders' ? throwServerError : buildResult);
}
