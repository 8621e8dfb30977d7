async function rejectRequest() {
  throw new Error('Store unavailable: the StoreBilling native module is not linked in this build.');
}

/** The billing service of a build that excludes modules/store-billing from autolinking. */
export const unavailableBilling = {
  getProducts: rejectRequest,
  getEntitlement: rejectRequest,
  restore: rejectRequest,
  purchase: async () => 'error',
  onEntitlementChange: () => () => {},
};
