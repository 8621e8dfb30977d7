import { selectOffer } from './playOffers.js';

const RECURRING_PHASE = {
  billingPeriod: 'P1M',
  formattedPrice: '£4.99',
  priceAmountMicros: 4.99e6,
};
const DISCOUNT_PHASE = { billingPeriod: 'P1M', formattedPrice: '£0.99', priceAmountMicros: 0.99e6 };

function createFreePhase(billingPeriod) {
  return { billingPeriod, formattedPrice: 'Free', priceAmountMicros: 0 };
}

function createOffer(offerToken, ...introPhases) {
  return { offerToken, pricingPhases: [...introPhases, RECURRING_PHASE] };
}

test('selects the base plan when the account is eligible for no trial', () => {
  expect(selectOffer([createOffer('base')])).toMatchObject({ offerToken: 'base', trialDays: 0 });
});

test('selects the longest trial', () => {
  const offers = [
    createOffer('base'),
    createOffer('week', createFreePhase('P1W')),
    createOffer('short', createFreePhase('P3D')),
  ];
  expect(selectOffer(offers)).toMatchObject({ offerToken: 'week', trialDays: 7 });
});

test('takes the price and period from the recurring phase', () => {
  const offer = selectOffer([createOffer('trial', createFreePhase('P7D'))]);
  expect(offer).toMatchObject({ price: '£4.99', billingPeriod: 'P1M' });
});

test('skips an offer with a paid introductory phase', () => {
  const offers = [
    createOffer('mixed', createFreePhase('P1W'), DISCOUNT_PHASE),
    createOffer('base'),
  ];
  expect(selectOffer(offers).offerToken).toBe('base');
});
