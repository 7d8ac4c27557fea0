import { calculateMonthlyPrice, calculateSavingPercent } from './offers';

const monthlyOffer = { plan: 'monthly', price: 3.99 };
const annualOffer = { plan: 'annual', price: 29.99 };

it('divides an annual price by twelve', () => {
  expect(calculateMonthlyPrice({ ...annualOffer, price: 30 })).toBe(2.5);
});

it('rounds the saving of the annual plan down', () => {
  expect(calculateSavingPercent({ ...annualOffer, price: 29.75 }, [monthlyOffer])).toBe(37);
});

it('gives the monthly plan no saving', () => {
  expect(calculateSavingPercent(monthlyOffer, [annualOffer, monthlyOffer])).toBe(0);
});

it('gives no saving to an annual plan that costs more than twelve months', () => {
  expect(calculateSavingPercent({ ...annualOffer, price: 60 }, [monthlyOffer])).toBe(0);
});

it('gives no saving when the store sells no monthly plan', () => {
  expect(calculateSavingPercent(annualOffer, [annualOffer])).toBe(0);
});
