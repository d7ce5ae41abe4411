export const TEST_PASSWORD = 'ring-the-bell';

/** A bearer token that the seeded stand-in takes for the Kyoto owner's. */
export const TEST_TOKEN = 'test-token';

export const testLogins = {
  kyoto: { email: 'kyoto@shopbell.test', who: 'Owner of a ramen shop in Kyoto' },
  madrid: { email: 'madrid@shopbell.test', who: 'Owner of a café in Madrid' },
};
