import type { Phrasebook } from '../phrasebook';

export const phrasebook: Phrasebook = {
  language: 'en',
  lines: {
    greeting: ['Hello {{name}},'],
    opening: [
      'Thank you for your review.',
      'Many thanks for taking the time to write to us.',
      'We appreciate you sharing your thoughts.',
      'We have read your comments with care, and we are grateful for them.',
    ],
    rating: ['Thank you for your rating.'],
    glad: [
      'We are delighted that you had a good time.',
      'Your words are a real encouragement to the whole team.',
      'Nothing makes us happier than a message like yours.',
    ],
    praised: ['It is lovely to hear that you appreciated {topic}.'],
    keyword: [
      'We put our hearts into our {keyword}.',
      'For next time, we also recommend our {keyword}.',
    ],
    closing: [
      'We look forward to seeing you again.',
      'Feel free to drop by whenever you are nearby.',
      'You will always be welcome here.',
      'We will do our best to make your next visit just as good.',
    ],
    sorry: ['We are truly sorry about {topic}.', 'Please accept our apologies for {topic}.'],
    promise: [
      'We take what you say seriously.',
      'We will go over it with the whole team.',
      'This is not the standard that we aim for.',
    ],
    hope: [
      'We hope to have the chance to do better.',
      'If you would like to tell us more, please get in touch.',
    ],
    late: ['We apologise for the late reply.'],
    warm: ['Hearing from you really means a lot to every one of us.'],
    formal: ['We thank you sincerely and remain at your service.'],
    terrace: ['Our terrace opens in May.'],
  },
  topics: {
    quality: 'the quality',
    service: 'the service',
    waiting: 'the waiting time',
    price: 'the prices',
    cleanliness: 'the cleanliness',
    atmosphere: 'the atmosphere',
    location: 'the location',
    facilities: 'the facilities',
    booking: 'the booking process',
    visit: 'your experience',
  },
};
