/** Returns a fixed UUID. The sample log with dive number `n` has the id `getSampleId(n)`. */
export function getSampleId(serialNumber: number): string {
  return `00000000-0000-4000-8000-${String(serialNumber).padStart(12, '0')}`;
}
