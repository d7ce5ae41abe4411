export const reviews = {
  anonymous: 'Google user',
  ratingOnly: 'Rating only',
  importing: 'Importing from Google: {{imported}} of {{total}}',
  filters: {
    label: 'Reviews to show',
    unanswered: 'Unanswered',
    all: 'All',
    flagged: 'Flagged',
  },
  search: {
    open: 'Search and filter',
    close: 'Close the search',
    words: 'Search by word or name',
    stars: 'Stars',
    anyStars: 'Any',
  },
  google: {
    open: 'Open the reviews on Google',
    failed: 'The browser could not be opened.',
  },
  states: {
    unanswered: 'No reply yet',
    overdue: 'Waiting {{days}} days',
    drafted: 'Draft ready',
    sending: 'Sending to Google',
    sent: 'Replied',
    autopilot: 'Replied automatically',
    pending: 'Google is checking',
    failed: 'Not sent',
    rejected: 'Reply rejected',
  },
  flags: {
    one_star: 'One-star review',
    complaint: 'Likely complaint',
    below_threshold: 'Left for you to answer',
  },
  criticised: 'Criticises: {{topics}}',
  flagAdvice: 'Read the reply with extra care before sending.',
  empty: {
    all: {
      title: 'No reviews yet',
      message:
        'When a customer writes one on Google, it appears here with a reply drafted for you.',
    },
    unanswered: {
      title: 'All answered',
      message: 'New reviews appear here by themselves.',
    },
    flagged: {
      title: 'Nothing flagged',
      message: 'One-star reviews and likely complaints wait here until you answer them.',
    },
    search: {
      title: 'No matching reviews',
      message: 'Try another word or another number of stars.',
    },
    importing: {
      title: 'Fetching your reviews',
      message: 'They appear here as they arrive from Google.',
    },
    showAll: 'See all reviews',
    searchAll: 'Search all reviews',
  },
};
