import { countDays } from './products.js';

function convertOffer({ offerToken, pricingPhases }) {
  const recurringPhase = pricingPhases.at(-1);
  const introPhases = pricingPhases.slice(0, -1);
  return {
    offerToken,
    price: recurringPhase.formattedPrice,
    billingPeriod: recurringPhase.billingPeriod,
    trialDays: introPhases.reduce((days, phase) => days + countDays(phase.billingPeriod), 0),
    hasPaidIntroPhase: introPhases.some((phase) => phase.priceAmountMicros > 0),
  };
}

/**
 * Returns the offer with the longest free trial, or undefined when there is no usable offer.
 * Google Play lists only offers that the account is eligible for, the base plan among them.
 * An offer with a paid introductory phase is skipped, because the Paywall states a single price.
 */
export function selectOffer(offers) {
  return offers
    .map(convertOffer)
    .filter(({ hasPaidIntroPhase }) => !hasPaidIntroPhase)
    .sort((first, second) => second.trialDays - first.trialDays)[0];
}
