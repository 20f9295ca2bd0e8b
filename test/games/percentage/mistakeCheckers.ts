// Each checker takes a common wrong answer, the result of `parsePrompt` and the feedback's message,
// and holds if the faulty method that the message names gives that answer.
import { computeSum } from '../../../src/utils/arrays';

const checkPartOnly = (value, { rates: [rate], amounts: [amount] }) =>
  value * 100 === rate * amount;
const checkRateAdded = (value, { rates: [rate], amounts: [amount] }) =>
  value * 100 === amount * (100 + rate);
const checkRateSubtracted = (value, { rates: [rate], amounts: [amount] }) =>
  value * 100 === amount * (100 - rate);
const checkRateRepeated = (value, { rates: [rate] }) => value === rate;

export const MISTAKE_CHECKERS = {
  baseFromPart: checkPartOnly,
  priceFromSaving: (value, { rates: [rate], amounts: [saving] }) =>
    value * rate === saving * (100 - rate),
  baseFromRemainder: checkRateAdded,
  baseFromShareGap: (value, { rates: [, lowerRate], amounts: [difference] }) =>
    value * lowerRate === difference * 100,
  baseFromNestedPart: (value, { rates: [, innerRate], amounts: [part] }) =>
    value * innerRate === part * 100,
  baseBeforeTwoCuts: (value, { rates: [firstRate, secondRate], amounts: [remainder] }) =>
    (value - remainder) * 100 === value * (firstRate + secondRate),
  baseBeforeFixedCut: (value, { rates: [rate], amounts: [fixedAmount, remainder] }) =>
    (value - fixedAmount) * (100 - rate) === remainder * 100,
  priceBeforeTax: checkRateSubtracted,
  priceFromMargin: checkRateAdded,
  salesFromPay: (value, { rates: [rate], amounts: [, pay] }) => value * rate === pay * 100,

  partOfBase: (value, { rates: [rate], amounts: [base] }) => value + rate === base,
  partFromTable: (value, { rowNumbers: [, rate] }) => value === rate,
  remainderAfterPart: checkPartOnly,
  billWithTip: checkPartOnly,
  partFromOnePercent: (value, { amounts: [base] }) => value * 100 === base,
  payWithCommission: (value, { rates: [rate], amounts: [, sales] }) => value * 100 === rate * sales,
  shortfallToTarget: checkPartOnly,
  sumOfParts: (value, { rates, amounts }) =>
    value * 100 === (rates[0] + rates[1]) * (amounts[0] + amounts[1]),
  nestedPart: (value, { rates: [, innerRate], amounts: [base] }) =>
    value * 100 === innerRate * base,

  rateFromPart: (value, { amounts: [base, part] }) => value * part === base,
  rateFromTwoCounts: (value, { amounts: [part, ...otherCounts] }) =>
    value * computeSum(otherCounts) === part * 100,
  rateFromTable: (value, { rowNumbers: [part] }) => value === part,
  complementRate: (value, { amounts: [base, part] }) => value * base === part * 100,
  markupRate: (value, { amounts: [cost, price] }) => value * cost === price * 100,
  marginFromMarkup: checkRateRepeated,
  pooledRate: (value, { rates, amounts }) =>
    value * 2 === rates[0] + rates[1] && amounts[0] !== amounts[1],
  rateAfterAddition: (value, { amounts: [part, base, addedCount] }) =>
    value * base === (part + addedCount) * 100,

  salePrice: checkPartOnly,
  discountRate: (value, { amounts: [oldPrice, newPrice] }) => newPrice + value === oldPrice,
  secondItemDiscount: (value, promptData) => checkRateSubtracted(value / 2, promptData),
  stackedDiscounts: (value, { rates: [firstRate, secondRate], amounts: [price] }) =>
    (price - value) * 100 === price * (firstRate + secondRate),
  priceBeforeDiscount: checkRateAdded,
  priceBeforeCoupon: (value, { rates: [rate], amounts: [coupon, payment] }) =>
    (value - coupon - payment) * 100 === payment * rate,
  priceBeforePairDeal: (value, { amounts: [total] }) => value * 2 === total,

  valueAfterRise: (value, { rates: [rate], amounts: [base] }) => value - base === rate,
  priceWithTax: checkPartOnly,
  changeRate(value, { amounts: [oldAmount, newAmount] }, message) {
    const change = Math.abs(newAmount - oldAmount);
    return message.includes('the change itself')
      ? value === change
      : value * newAmount === change * 100;
  },
  pointChange: (value, { amounts: [, oldCount, newCount] }) =>
    oldCount * (100 + value) === newCount * 100,
  simpleInterest: checkPartOnly,
  relativeRateChange: (value, { rates: [oldRate, newRate] }) => oldRate + value === newRate,
  twoYearInterest: (value, { rates: [rate], amounts: [principal] }) =>
    (value - principal) * 100 === 2 * rate * principal,
  riseThenFall: (value, { rates: [riseRate, fallRate], amounts: [base] }) =>
    (value - base) * 100 === base * (riseRate - fallRate),
  recoveryRate: checkRateRepeated,
  baseBeforeRise: checkRateSubtracted,
  costBeforeMarkup: checkRateSubtracted,
  sumBeforeInterest: checkRateSubtracted,
  baseBeforeRiseAndFall: (value, { rates: [riseRate, fallRate], amounts: [result] }) =>
    (result - value) * 100 === value * (riseRate - fallRate),
  baseFromNetLoss: (value, { rates: [rate], amounts: [loss] }) => value * rate === loss * 100,
};
