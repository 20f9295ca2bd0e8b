// Each checker takes a common wrong answer and the prompt's numbers in reading order, and holds
// if the faulty method that the feedback names gives that answer.
export const MISTAKE_CHECKERS = {
  baseFromPart: (value, [rate, part]) => value * 100 === rate * part,
  baseFromRemainder: (value, [rate, unreadPages]) => value * 100 === unreadPages * (100 + rate),
  baseFromShareGap: (value, [, gap, lowerRate]) => value * lowerRate === gap * 100,
  baseFromNestedPart: (value, [outerRate, innerRate, part]) =>
    value * (outerRate + innerRate) === part * 100,
  baseBeforeTwoCuts: (value, [firstRate, secondRate, remainder]) =>
    (value - remainder) * 100 === value * (firstRate + secondRate),
  baseBeforeFixedCut: (value, [rate, fixedLoss, remainder]) =>
    (value - fixedLoss) * (100 - rate) === remainder * 100,

  partOfBase: (value, [rate, base]) => value + rate === base,
  remainderAfterPart: (value, [seats, takenRate]) => value * 100 === seats * takenRate,
  shortfallToTarget: (value, [rate, members]) => value * 100 === members * rate,
  sumOfParts: (value, [firstRate, firstBase, secondRate, secondBase]) =>
    value * 100 === (firstRate + secondRate) * (firstBase + secondBase),
  nestedPart: (value, [outerRate, innerRate, base]) =>
    value * 100 === (outerRate + innerRate) * base,

  rateFromPart: (value, [base, part]) => value * part === base,
  rateFromTwoCounts: (value, [wins, losses]) => value * losses === wins * 100,
  complementRate: (value, [guests, departures]) => value * guests === departures * 100,
  pooledRate: (value, [homeRate, homeGames, awayRate, awayGames]) =>
    value * 2 === homeRate + awayRate && homeGames !== awayGames,
  rateAfterAddition: (value, [hits, shots, addedHits]) =>
    value * shots === (hits + addedHits) * 100,

  salePrice: (value, [price, rate]) => value * 100 === price * rate,
  discountRate: (value, [oldPrice, newPrice]) => newPrice + value === oldPrice,
  secondItemDiscount: (value, [price, rate]) => value * 100 === 2 * price * (100 - rate),
  stackedDiscounts: (value, [price, firstRate, secondRate]) =>
    (price - value) * 100 === price * (firstRate + secondRate),
  priceBeforeDiscount: (value, [rate, payment]) => (value - payment) * 100 === payment * rate,
  priceBeforeCoupon: (value, [coupon, rate, payment]) =>
    (value - coupon - payment) * 100 === payment * rate,
  priceBeforePairDeal: (value, [, total]) => value * 2 === total,

  valueAfterRise: (value, [oldFee, rate]) => value - oldFee === rate,
  changeRate: (value, [oldCount, newCount]) =>
    value * newCount === Math.abs(newCount - oldCount) * 100,
  riseThenFall: (value, [oldFare, riseRate, fallRate]) =>
    (value - oldFare) * 100 === oldFare * (riseRate - fallRate),
  recoveryRate: (value, [, fallRate]) => value === fallRate,
  baseBeforeRise: (value, [rate, newRent]) => (newRent - value) * 100 === newRent * rate,
  baseBeforeRiseAndFall: (value, [riseRate, fallRate, newFee]) =>
    (newFee - value) * 100 === value * (riseRate - fallRate),
  baseFromNetLoss: (value, [rate, , loss]) => value * rate === loss * 100,
};
