// Each checker takes a candidate answer and the prompt's numbers in reading order, and substitutes
// them into the statement of the problem. Both sides are scaled to integers, so nothing is divided.
export const ANSWER_CHECKERS = {
  baseFromPart: (base, [rate, part]) => base * rate === part * 100,
  baseFromRemainder: (pages, [readRate, unreadPages]) =>
    (pages - unreadPages) * 100 === pages * readRate,
  baseFromShareGap: (base, [higherRate, gap, lowerRate]) =>
    base * higherRate === gap * 100 + base * lowerRate,
  baseFromNestedPart: (base, [outerRate, innerRate, part]) =>
    outerRate * innerRate * base === part * 10_000,
  baseBeforeTwoCuts: (cash, [firstRate, secondRate, remainder]) =>
    cash * (100 - firstRate) * (100 - secondRate) === remainder * 10_000,
  baseBeforeFixedCut: (volume, [rate, fixedLoss, remainder]) =>
    (volume - fixedLoss - remainder) * 100 === volume * rate,

  partOfBase: (part, [rate, base]) => part * 100 === rate * base,
  remainderAfterPart: (emptySeats, [seats, takenRate]) =>
    (seats - emptySeats) * 100 === seats * takenRate,
  shortfallToTarget: (shortfall, [rate, members, votes]) =>
    (votes + shortfall) * 100 === members * rate,
  sumOfParts: (sum, [firstRate, firstBase, secondRate, secondBase]) =>
    sum * 100 === firstRate * firstBase + secondRate * secondBase,
  nestedPart: (part, [outerRate, innerRate, base]) =>
    part * 10_000 === outerRate * innerRate * base,

  rateFromPart: (rate, [base, part]) => rate * base === part * 100,
  rateFromTwoCounts: (rate, [wins, losses]) => rate * losses === (100 - rate) * wins,
  complementRate: (rate, [guests, departures]) => rate * guests + departures * 100 === guests * 100,
  pooledRate: (rate, [homeRate, homeGames, awayRate, awayGames]) =>
    (homeRate - rate) * homeGames === (rate - awayRate) * awayGames,
  rateAfterAddition: (rate, [hits, shots, addedHits]) =>
    rate * (shots + addedHits) === (hits + addedHits) * 100,

  salePrice: (payment, [price, rate]) => (price - payment) * 100 === price * rate,
  discountRate: (rate, [oldPrice, newPrice]) => oldPrice * (100 - rate) === newPrice * 100,
  secondItemDiscount: (total, [price, rate]) => (2 * price - total) * 100 === price * rate,
  stackedDiscounts: (payment, [price, firstRate, secondRate]) =>
    payment * 10_000 === price * (100 - firstRate) * (100 - secondRate),
  priceBeforeDiscount: (price, [rate, payment]) => (price - payment) * 100 === price * rate,
  priceBeforeCoupon: (price, [coupon, rate, payment]) =>
    (price - coupon - payment) * 100 === (price - coupon) * rate,
  priceBeforePairDeal: (price, [rate, total]) => (2 * price - total) * 100 === price * rate,

  valueAfterRise: (newFee, [oldFee, rate]) => (newFee - oldFee) * 100 === oldFee * rate,
  changeRate: (rate, [oldCount, newCount], prompt) =>
    oldCount * (/grows.*increase/.test(prompt) ? 100 + rate : 100 - rate) === newCount * 100,
  riseThenFall: (newFare, [oldFare, riseRate, fallRate]) =>
    newFare * 10_000 === oldFare * (100 + riseRate) * (100 - fallRate),
  recoveryRate: (riseRate, [price, fallRate, targetPrice]) =>
    price * (100 - fallRate) * (100 + riseRate) === targetPrice * 10_000,
  baseBeforeRise: (oldRent, [rate, newRent]) => (newRent - oldRent) * 100 === oldRent * rate,
  baseBeforeRiseAndFall: (oldFee, [riseRate, fallRate, newFee]) =>
    oldFee * (100 + riseRate) * (100 - fallRate) === newFee * 10_000,
  baseFromNetLoss: (fee, [riseRate, fallRate, loss]) =>
    fee * (100 + riseRate) * (100 - fallRate) === (fee - loss) * 10_000,
};
