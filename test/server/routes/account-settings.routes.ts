export const audiences = {
  signedIn: ['POST /support'],
  accountHolders: ['GET /me/devices', 'DELETE /me/devices/others', 'DELETE /me'],
};
