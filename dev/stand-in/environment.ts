/** Only the named variables, so that a real Google or mail setting never replaces its fake. */
export const settingsFromEnvironment = (names: RegExp) =>
  Object.fromEntries(
    Object.entries(process.env).filter(([name, value]) => value && names.test(name)),
  );
