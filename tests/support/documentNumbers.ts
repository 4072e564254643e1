import { hasValidCheckDigits } from '../../src/features/leads/model/documentNumber';

let generatedCount = 0;

/** Returns a valid CNPJ that no earlier call returned. */
export function generateCnpj(): string {
  generatedCount += 1;
  let candidate = Number(`${10_000_000 + generatedCount}000100`);
  while (!hasValidCheckDigits(String(candidate))) {
    candidate += 1;
  }
  return String(candidate);
}
