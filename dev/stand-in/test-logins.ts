export const TEST_PASSWORD = 'ring-the-bell';

/** A bearer token that the seeded stand-in takes for the Kyoto owner's. */
export const TEST_TOKEN = 'test-token';

export const testLogins = {
  kyoto: { email: 'kyoto@shopbell.test', who: 'Owner of a ramen shop in Kyoto' },
  madrid: { email: 'madrid@shopbell.test', who: 'Owner of a café in Madrid' },
  staff: { email: 'staff@shopbell.test', who: 'Staff in Kyoto: reviews and the menu only' },
  agency: { email: 'agency@shopbell.test', who: 'User of an agency' },
  subagency: { email: 'subagency@shopbell.test', who: 'User of its sub-agency' },
};
