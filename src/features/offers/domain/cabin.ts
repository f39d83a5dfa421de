const CABIN_TYPES_ASCENDING = ['Interior', 'Ocean View', 'Balcony', 'Junior Suite', 'Grand Suite'];

/** A better cabin has a greater rank. A cabin type outside the known five has rank 0. */
export function getCabinRank(cabinType: string): number {
  return CABIN_TYPES_ASCENDING.indexOf(cabinType) + 1;
}
