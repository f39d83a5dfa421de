import { indexBundle } from '../../src/features/offers/domain/bundle';
import { createGoal } from '../../src/features/planning/domain/goalResolution';
import { buildBundle, SAILINGS } from './catalogBuilders';

export function buildGoalSource(bundle = buildBundle(), isPreview = false) {
  return { bundle: indexBundle(bundle), chart: bundle.chart, isPreview };
}

export function buildTierTarget(tierCode) {
  return { kind: 'tier', tierCode, tierName: `Tier ${tierCode}` };
}

export function buildCabinTarget(cabinType, sailing = SAILINGS.western) {
  return { kind: 'cabin', cabinType, sailing };
}

/** A goal as it was resolved on `bundle`. */
export function buildGoal(target, bundle = buildBundle(), isPreview = false) {
  return createGoal(target, buildGoalSource(bundle, isPreview));
}
