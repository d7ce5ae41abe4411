export const audiences = {
  signedIn: [
    'GET /notifications',
    'GET /notifications/unseen',
    'POST /notifications/seen',
    'POST /notifications/collect',
    'POST /notifications/listen',
  ],
};
