/** Wednesday 23 September 2026, 14:20 in Finland. */
export const TEST_TIME = Date.parse('2026-09-23T11:20:00Z');
