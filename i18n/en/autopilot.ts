export const autopilot = {
  enabled: {
    label: 'Reply automatically',
    detail: 'New reviews get an AI reply that follows your reply settings.',
  },
  target: {
    label: 'Which reviews',
    all: 'All reviews, except 1 star',
    from: '{{stars}} stars and up',
    fiveOnly: '5 stars only',
  },
  backfill: {
    label: 'Answer older reviews too',
    detail: 'Newest first, up to {{limit}} a day.',
  },
  neverAnswers:
    'One-star reviews and likely complaints are never answered automatically. They are flagged for you instead.',
  consent: {
    title: 'Publish replies without reading them first?',
    message:
      'Shopbell will post AI-written replies on Google in your shop’s name, where anyone can read them. The AI can make mistakes. You can edit or delete any reply, and turn this off at any time.',
    confirm: 'Agree and turn on',
  },
  status: {
    title: 'Status',
    since: 'Turned on {{time}}',
    states: {
      off: 'Off',
      running: 'Running',
      paused: 'Paused',
    },
    paused: {
      broken: 'The Google connection is broken. Replies resume once you reconnect.',
      stalled: 'Reviews have stopped coming in from Google. Replies resume when they do.',
      unlinked: 'This shop isn’t connected to Google. Replies resume once it is.',
      ai_unavailable:
        'The AI can’t be reached. Shopbell keeps trying, and sends nothing unchecked.',
    },
    sentToday: 'Sent today',
    remaining: 'Past reviews it can answer',
    remainingDetail: 'Of any age, if they have enough stars and no flag',
    backfillToday: '{{sent}} of {{limit}} answered today',
  },
  held: {
    title: 'Left for you',
    detail_one: 'Autopilot has not answered this review.',
    detail_other: 'Autopilot has not answered {{count}} reviews.',
    seeAll: 'See all unanswered reviews',
    reasons: {
      one_star: 'One-star review',
      complaint: 'Likely complaint',
      below_threshold: 'Fewer stars than you chose',
      unsure: 'The AI couldn’t rule out a complaint',
      edited: 'Someone has changed the draft',
      repetitive: 'The draft is too similar to a recent reply',
      failed_checks: 'No draft passed the checks',
      answered_before: 'It has had a reply before',
      ai_unavailable: 'Waiting for the AI',
      send_failed: 'Google didn’t confirm the reply',
    },
  },
  history: {
    title: 'Reply history',
    empty: 'No automatic replies yet',
    emptyHint: 'Each reply that autopilot sends is listed here.',
    backfill: 'Older review',
    fates: {
      published: 'Sent',
      edited: 'Edited since',
      removed: 'Deleted since',
      rejected: 'Rejected by Google',
    },
  },
};
