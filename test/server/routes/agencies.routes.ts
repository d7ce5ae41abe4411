export const audiences = {
  signedIn: ['POST /proxy/end'],
  overseers: ['POST /proxy/start'],
};
