import Fraction from 'fraction.js';

export const EVEN_CHANCE = new Fraction(1, 2);

export function computeComplement(chance: Fraction): Fraction {
  return chance.neg().add(1);
}
