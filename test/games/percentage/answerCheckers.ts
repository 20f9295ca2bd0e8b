// Each checker substitutes a candidate answer and the result of `parsePrompt` into the statement of
// the problem. Both sides are scaled to integers, so nothing is divided.
import { computeSum } from '../../../src/utils/arrays';

const isPart = (part, rate, base) => part * 100 === rate * base;

const checkPart = (part, { rates: [rate], amounts: [base] }) => isPart(part, rate, base);
const checkBase = (base, { rates: [rate], amounts: [part] }) => isPart(part, rate, base);
const checkTotal = (total, { rates: [rate], amounts: [base] }) => isPart(total - base, rate, base);
const checkRemainder = (remainder, { rates: [rate], amounts: [base] }) =>
  isPart(base - remainder, rate, base);
const checkBaseOfTotal = (base, { rates: [rate], amounts: [total] }) =>
  isPart(total - base, rate, base);
const checkBaseOfRemainder = (base, { rates: [rate], amounts: [remainder] }) =>
  isPart(base - remainder, rate, base);

export const ANSWER_CHECKERS = {
  baseFromPart: checkBase,
  priceFromSaving: checkBase,
  baseFromRemainder: checkBaseOfRemainder,
  baseFromShareGap: (base, { rates: [higherRate, lowerRate], amounts: [difference] }) =>
    base * higherRate === difference * 100 + base * lowerRate,
  baseFromNestedPart: (base, { rates: [outerRate, innerRate], amounts: [part] }) =>
    outerRate * innerRate * base === part * 10_000,
  baseBeforeTwoCuts: (base, { rates: [firstRate, secondRate], amounts: [remainder] }) =>
    base * (100 - firstRate) * (100 - secondRate) === remainder * 10_000,
  baseBeforeFixedCut: (base, { rates: [rate], amounts: [fixedAmount, remainder] }) =>
    isPart(base - fixedAmount - remainder, rate, base),
  priceBeforeTax: checkBaseOfTotal,
  priceFromMargin: checkBaseOfRemainder,
  salesFromPay: (sales, { rates: [rate], amounts: [fixedPay, pay] }) =>
    isPart(pay - fixedPay, rate, sales),

  partOfBase: checkPart,
  partFromTable: (part, { rowNumbers: [base, rate] }) => isPart(part, rate, base),
  remainderAfterPart: checkRemainder,
  billWithTip: checkTotal,
  partFromOnePercent: checkPart,
  payWithCommission: (pay, { rates: [rate], amounts: [fixedPay, sales] }) =>
    isPart(pay - fixedPay, rate, sales),
  shortfallToTarget: (shortfall, { rates: [rate], amounts: [base, currentCount] }) =>
    isPart(currentCount + shortfall, rate, base),
  sumOfParts: (sum, { rates, amounts }) =>
    sum * 100 === rates[0] * amounts[0] + rates[1] * amounts[1],
  nestedPart: (part, { rates: [outerRate, innerRate], amounts: [base] }) =>
    part * 10_000 === outerRate * innerRate * base,

  rateFromPart: (rate, { amounts: [base, part] }) => isPart(part, rate, base),
  rateFromTwoCounts: (rate, { amounts: [part, ...otherCounts] }) =>
    rate * computeSum(otherCounts) === (100 - rate) * part,
  rateFromTable: (rate, { rowNumbers: [part], tableNumbers }) =>
    isPart(part, rate, computeSum(tableNumbers)),
  complementRate: (rate, { amounts: [base, part] }) => isPart(base - part, rate, base),
  markupRate: (rate, { amounts: [cost, price] }) => cost * (100 + rate) === price * 100,
  marginFromMarkup: (marginRate, { rates: [markupRate] }) =>
    (100 + markupRate) * (100 - marginRate) === 10_000,
  pooledRate: (rate, { rates, amounts }) =>
    (rates[0] - rate) * amounts[0] === (rate - rates[1]) * amounts[1],
  rateAfterAddition: (rate, { amounts: [part, base, addedCount] }) =>
    isPart(part + addedCount, rate, base + addedCount),

  salePrice: checkRemainder,
  discountRate: (rate, { amounts: [oldPrice, newPrice] }) => isPart(newPrice, 100 - rate, oldPrice),
  secondItemDiscount: (total, { rates: [rate], amounts: [price] }) =>
    isPart(2 * price - total, rate, price),
  stackedDiscounts: (payment, { rates: [firstRate, secondRate], amounts: [price] }) =>
    payment * 10_000 === price * (100 - firstRate) * (100 - secondRate),
  priceBeforeDiscount: checkBaseOfRemainder,
  priceBeforeCoupon: (price, { rates: [rate], amounts: [coupon, payment] }) =>
    isPart(price - coupon - payment, rate, price - coupon),
  priceBeforePairDeal: (price, { rates: [rate], amounts: [total] }) =>
    isPart(2 * price - total, rate, price),

  valueAfterRise: checkTotal,
  priceWithTax: checkTotal,
  changeRate: (rate, { amounts: [oldAmount, newAmount], prompt }) =>
    isPart(newAmount, /rises.*rise\?/.test(prompt) ? 100 + rate : 100 - rate, oldAmount),
  pointChange: (pointCount, { amounts: [base, oldCount, newCount] }) =>
    isPart(newCount - oldCount, pointCount, base),
  simpleInterest: (interest, { rates: [rate], amounts: [principal, yearCount] }) =>
    isPart(interest, rate * yearCount, principal),
  relativeRateChange: (rate, { rates: [oldRate, newRate] }) => isPart(newRate, 100 + rate, oldRate),
  twoYearInterest: (balance, { rates: [rate], amounts: [principal] }) =>
    balance * 10_000 === principal * (100 + rate) ** 2,
  riseThenFall: (result, { rates: [riseRate, fallRate], amounts: [base] }) =>
    result * 10_000 === base * (100 + riseRate) * (100 - fallRate),
  recoveryRate: (riseRate, { rates: [fallRate], amounts: [base, target] }) =>
    base * (100 - fallRate) * (100 + riseRate) === target * 10_000,
  baseBeforeRise: checkBaseOfTotal,
  costBeforeMarkup: checkBaseOfTotal,
  sumBeforeInterest: checkBaseOfTotal,
  baseBeforeRiseAndFall: (base, { rates: [riseRate, fallRate], amounts: [result] }) =>
    base * (100 + riseRate) * (100 - fallRate) === result * 10_000,
  baseFromNetLoss: (base, { rates: [riseRate, fallRate], amounts: [loss] }) =>
    base * (100 + riseRate) * (100 - fallRate) === (base - loss) * 10_000,
};
