import type { MoonPhase } from '../../domain/moon';

/**
 * The SVG path of the lit part of a moon of radius 1 at the origin: half of the limb, then the terminator.
 * A waxing moon is lit on the right in the northern hemisphere and on the left in the southern.
 */
export function buildMoonPath({ illuminatedFraction, isWaxing }: MoonPhase, lat: number): string {
  const isLitOnRight = lat >= 0 ? isWaxing : !isWaxing;
  const terminatorRadius = Math.abs(2 * illuminatedFraction - 1).toFixed(3);
  const limbSweep = isLitOnRight ? 1 : 0;
  const terminatorSweep = illuminatedFraction > 0.5 ? limbSweep : 1 - limbSweep;
  return `M0 -1A1 1 0 0 ${limbSweep} 0 1A${terminatorRadius} 1 0 0 ${terminatorSweep} 0 -1Z`;
}
