const WETSUITS = [
  { suit: 'shorty', minWaterTempC: 29 },
  { suit: 'wetsuit3mm', minWaterTempC: 25 },
  { suit: 'wetsuit5mm', minWaterTempC: 20 },
  { suit: 'wetsuit7mm', minWaterTempC: 15 },
] as const;

export type SuggestedSuit = (typeof WETSUITS)[number]['suit'] | 'drysuit';

export function suggestSuit(waterTempC: number): SuggestedSuit {
  const wetsuit = WETSUITS.find(
    ({ minWaterTempC }) => waterTempC >= minWaterTempC,
  );
  return wetsuit?.suit ?? 'drysuit';
}
