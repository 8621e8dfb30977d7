const POLL_INTERVAL_MS = 100;

const CONNECTION_METHODS = [
  'execAsync',
  'runAsync',
  'getFirstAsync',
  'getAllAsync',
  'withTransactionAsync',
  'closeAsync',
];

function wrapMethods(service, methodNames, beforeCall) {
  const wrapMethod =
    (name) =>
    async (...args) => {
      await beforeCall(name);
      return service[name](...args);
    };
  return { ...service, ...Object.fromEntries(methodNames.map((name) => [name, wrapMethod(name)])) };
}

/** The async methods `methodNames` of the result reject while `shouldFail()`. */
export const injectFailures = (service, methodNames, shouldFail) =>
  wrapMethods(service, methodNames, (name) => {
    if (shouldFail()) throw new Error(`${name} failed (simulated)`);
  });

export const injectConnectionFailures = (connection, shouldFail) =>
  injectFailures(connection, CONNECTION_METHODS, shouldFail);

/** The async methods `methodNames` of the result stay pending while `shouldStall()`. */
export const injectStalls = (service, methodNames, shouldStall) =>
  wrapMethods(service, methodNames, async () => {
    while (shouldStall()) await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  });
